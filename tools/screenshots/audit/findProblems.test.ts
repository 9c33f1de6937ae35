import { findProblems } from './findProblems';

function createControl(name, left, top) {
  const bounds = { left, top, right: left + 44, bottom: top + 44 };
  return { role: 'button', name, bounds, containerIndex: 0, isInHorizontalScroller: false };
}

function createText(color, backgroundColors) {
  const bounds = { left: 0, top: 0, right: 100, bottom: 20 };
  return { text: 'Total', bounds, color, backgroundColors, opacity: 1 };
}

function auditSnapshot(content) {
  return findProblems({ width: 320, controls: [], texts: [], ...content });
}

test('focus that moves up within a column is reported', () => {
  const controls = [createControl('Save', 0, 100), createControl('Title', 0, 0)];

  expect(auditSnapshot({ controls })).toEqual(['focus moves backwards from "Save" to "Title"']);
});

test('focus may move up into the next column', () => {
  const controls = [createControl('List', 0, 100), createControl('Detail', 200, 0)];

  expect(auditSnapshot({ controls })).toEqual([]);
});

test('contrast is measured against the innermost painted background', () => {
  const backgrounds = ['rgb(0, 0, 0)', 'rgb(255, 255, 255)', 'rgba(0, 0, 0, 0)'];
  const texts = [createText('rgb(119, 119, 119)', backgrounds)];

  expect(auditSnapshot({ texts })).toEqual(['text "Total" has a contrast of 4.48']);
});

test('a control past the right edge is reported', () => {
  const controls = [createControl('Edit', 300, 0)];

  expect(auditSnapshot({ controls })).toEqual(['"Edit" overflows the screen\'s width']);
});
