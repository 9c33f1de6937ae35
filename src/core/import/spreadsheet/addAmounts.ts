import { getFieldDefinition, getTemplate } from '../../records/templates';
import type { Cell, RecordBuilder } from '../RecordBuilder';
import {
  findCurrency,
  findEmbeddedCurrency,
  findRecurrence,
  isPlaceholder,
  parseCellAmount,
  type DecimalMark,
} from './cellValues';
import type { UniqueTarget } from './columnTargets';

export type CellReader = (target: UniqueTarget) => Cell;

export interface AmountOptions {
  decimalMark: DecimalMark;
  defaultCurrency: string;
  /** The currency that each amount column's heading names. */
  headerCurrencies: ReadonlyMap<string, string | undefined>;
  /** The multiplier that each amount column's heading names. */
  headerScales: ReadonlyMap<string, number>;
}

interface Amount {
  cell: Cell;
  amount: string;
}

function getMagnitude(amount: string): string {
  return amount.replace('-', '');
}

function keepAsCustomField(builder: RecordBuilder, cell: Cell, reason: string): void {
  builder.addCustomField(cell);
  builder.addNotice(`${cell.label} is kept as a custom field, because ${reason}.`);
}

/** A balance means what the category's own amount is: a worth, a debt, a bill or a cover. */
function addBalance(builder: RecordBuilder, { cell, amount }: Amount): void {
  const { values } = builder;
  const { valueLabel, paymentLabel } = getTemplate(values.category);
  const hasCover = getFieldDefinition(values.category, 'coverAmount') !== undefined;
  const isCover =
    hasCover &&
    !/cash|surrender/i.test(cell.label) &&
    (valueLabel !== undefined || values.paymentAmount !== null);

  if (isCover) {
    values.fields.coverAmount = getMagnitude(amount);
    builder.addNotice(`${cell.label} is read as the cover, which isn’t part of net worth.`);
  } else if (valueLabel) {
    // Sheets write a debt with either sign. A negative asset is an overdraft.
    values.value = values.isLiability ? getMagnitude(amount) : amount;
    if (values.value !== amount) builder.addNotice(`${cell.text.trim()} is read as money owed.`);
  } else if (paymentLabel && values.paymentAmount === null) {
    values.paymentAmount = getMagnitude(amount);
    if (hasCover) builder.addNotice(`${cell.label} is read as the premium.`);
  } else {
    keepAsCustomField(builder, cell, 'this category isn’t part of net worth');
  }
}

function addDebt(builder: RecordBuilder, debt: Amount, balance: Amount | null): void {
  const { values } = builder;
  const hasBalance = balance !== null && balance.amount !== '0';
  if (hasBalance && debt.amount === '0') return;
  if (hasBalance) return keepAsCustomField(builder, debt.cell, 'the row also has a value');
  if (!getTemplate(values.category).valueLabel) return addBalance(builder, debt);
  if (debt.amount !== '0') {
    Object.assign(values, { isLiability: true, isLiquid: false, isInvestment: false });
  }
  values.value = getMagnitude(debt.amount);
}

function addPayment(builder: RecordBuilder, { cell, amount }: Amount): void {
  const { values } = builder;
  if (!getTemplate(values.category).paymentLabel) return builder.addCustomField(cell);
  values.paymentAmount = getMagnitude(amount);
  values.recurrence = cell.label.split(' ').map(findRecurrence).find(Boolean) ?? values.recurrence;
}

/** Sets the currency from its column, else from an amount's symbol, its heading or the default. */
export function addAmounts(
  builder: RecordBuilder,
  getCell: CellReader,
  { decimalMark, defaultCurrency, headerCurrencies, headerScales }: AmountOptions,
): void {
  const { values } = builder;
  const currencyCell = getCell('currency');
  const hasCurrencyCell = !isPlaceholder(currencyCell.text);
  if (hasCurrencyCell) values.currency = findCurrency(currencyCell.text, defaultCurrency) ?? null;
  const isCurrencyUnknown = hasCurrencyCell && values.currency === null;
  if (isCurrencyUnknown) builder.addCustomField(currencyCell);

  function readAmount(target: UniqueTarget): Amount | null {
    const cell = getCell(target);
    if (isPlaceholder(cell.text)) return null;
    const scale = headerScales.get(target) ?? 1;
    const amount = builder.parseCell(cell, (text) => parseCellAmount(text, decimalMark, scale));
    if (amount === null) return null;
    const impliedCurrency = values.currency ?? headerCurrencies.get(target) ?? defaultCurrency;
    const currency = findEmbeddedCurrency(cell.text, impliedCurrency) ?? impliedCurrency;
    if (isCurrencyUnknown || currency !== (values.currency ?? currency)) {
      const problem = isCurrencyUnknown ? 'isn’t known' : 'differs from the row’s';
      keepAsCustomField(builder, cell, `its currency ${problem}`);
      return null;
    }
    if (scale !== 1) builder.addNotice(`${cell.label}: ${cell.text.trim()} is read as ${amount}.`);
    values.currency = currency;
    return { cell, amount };
  }

  const balance = readAmount('value');
  const debt = readAmount('debt');
  const payment = readAmount('paymentAmount');
  if (payment) addPayment(builder, payment);
  if (balance) addBalance(builder, balance);
  if (debt) addDebt(builder, debt, balance);
  values.currency ??= defaultCurrency;
}
