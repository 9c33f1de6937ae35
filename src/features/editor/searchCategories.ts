import {
  CATEGORY_IDS_BY_GROUP,
  type CategoryGroupId,
  type CategoryId,
} from '../../core/records/categories';
import { CATEGORY_GROUP_NAMES, getTemplate } from '../../core/records/templates';
import { normalizeText } from '../../core/text/normalizeText';
import { CATEGORY_EXAMPLES } from './categoryExamples';

export interface CategoryGroup {
  name: string;
  categories: CategoryId[];
}

/** The kinds of thing that a category holds, such as "Passport" for ID cards. */
function listKinds(category: CategoryId): string[] {
  const { fields, kindFieldKey } = getTemplate(category);
  const choices = fields.find(({ key }) => key === kindFieldKey)?.choices ?? [];
  return choices.filter((choice) => choice !== 'Other');
}

/** Matches every word of `query` against a category's names, examples and kinds. */
export function searchCategories(query: string): CategoryGroup[] {
  const words = normalizeText(query).split(' ');
  return Object.entries(CATEGORY_IDS_BY_GROUP)
    .map(([groupId, categoryIds]) => {
      const name = CATEGORY_GROUP_NAMES[groupId as CategoryGroupId];
      const categories = categoryIds.filter((category) => {
        const { singularName, pluralName } = getTemplate(category);
        const terms = [
          singularName,
          pluralName,
          CATEGORY_EXAMPLES[category],
          ...listKinds(category),
        ];
        const searchText = normalizeText(terms.join(' '));
        return words.every((word) => searchText.includes(word));
      });
      return { name, categories };
    })
    .filter(({ categories }) => categories.length > 0);
}
