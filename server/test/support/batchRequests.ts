/** A 1x1 pixel PNG. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

function formatId(value: number) {
  return value.toString(16).padStart(8, '0');
}

export function buildQuestionRequest(title: string, index = 0) {
  const question = { questionId: formatId(0x1000 + index), textQuestion: {} };
  const item = { itemId: formatId(1 + index), title, questionItem: { question } };
  return { createItem: { item, location: { index } } };
}

export function buildImageRequest(index = 0, image = {}) {
  const item = {
    itemId: formatId(1 + index),
    imageItem: { image: { altText: 'A map', ...image } },
  };
  return { createItem: { item, location: { index } } };
}
