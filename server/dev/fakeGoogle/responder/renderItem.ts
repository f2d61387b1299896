import { html } from 'hono/html';

import { getChoices, listOptions, listQuestions, listSelectableValues } from '../forms/formQueries';
import type { Image, Item, Question } from '../forms/formSchemas';
import type { Html } from '../pages/pageLayout';
import { getEntryName, getOtherEntryName, OTHER_OPTION_VALUE } from './entryFields';

interface QuestionView {
  item: Item;
  question: Question;
  fields: URLSearchParams;
}

function renderImage(image: Image | undefined): Html | undefined {
  return image && html`<img src="${image.contentUri}" alt="${image.altText}" />`;
}

function renderChoiceInput(
  { item, question, fields }: QuestionView,
  value: string,
  label: string,
): Html {
  const name = getEntryName(question);
  const type = getChoices(item)?.type === 'CHECKBOX' ? 'checkbox' : 'radio';
  const checked = fields.getAll(name).includes(value) && 'checked';
  return html`<input
    type="${type}"
    name="${name}"
    value="${value}"
    aria-label="${label}"
    ${checked}
  />`;
}

function renderOtherOption(view: QuestionView): Html {
  const name = getOtherEntryName(view.question);
  return html`<label class="other">
    ${renderChoiceInput(view, OTHER_OPTION_VALUE, 'Other')} Other
    <input
      name="${name}"
      value="${view.fields.get(name)}"
      aria-label="Other response"
      oninput="this.previousElementSibling.checked = true"
    />
  </label>`;
}

function renderOptions(view: QuestionView): Html[] {
  return listOptions(view.item).map(({ value = '', isOther, image }) =>
    isOther
      ? renderOtherOption(view)
      : html`<label
          >${renderChoiceInput(view, value, value)} ${value} ${renderImage(image)}</label
        >`,
  );
}

function renderDropdown({ item, question, fields }: QuestionView): Html {
  const name = getEntryName(question);
  const options = listSelectableValues(item).map(
    (value) =>
      html`<option value="${value}" ${fields.get(name) === value && 'selected'}>${value}</option>`,
  );
  return html`<select name="${name}" aria-label="${item.title}">
    <option value="">Choose</option>
    ${options}
  </select>`;
}

function renderTableRow(view: QuestionView): Html {
  const rowTitle = view.question.rowQuestion?.title;
  const cells = listSelectableValues(view.item).map((value) => {
    const label = rowTitle ? `${rowTitle}: ${value}` : value;
    return html`<td>${renderChoiceInput(view, value, label)}</td>`;
  });
  return html`<tr>
    ${rowTitle && html`<th scope="row">${rowTitle}</th>`} ${cells}
  </tr>`;
}

/** A grid, or a scale or rating as a grid of one row. */
function renderTable(item: Item, fields: URLSearchParams): Html {
  const { lowLabel, highLabel } = item.questionItem?.question?.scaleQuestion ?? {};
  return html`<table>
      <tr>
        ${item.questionGroupItem && html`<td></td>`}
        ${listSelectableValues(item).map((value) => html`<th scope="col">${value}</th>`)}
      </tr>
      ${listQuestions(item).map((question) => renderTableRow({ item, question, fields }))}
    </table>
    <div class="scale-labels"><small>${lowLabel}</small><small>${highLabel}</small></div>`;
}

function renderInputAttributes(question: Question, value: string): Html {
  if (question.dateQuestion?.includeTime) {
    return html`type="datetime-local" value="${value.replace(' ', 'T')}"`;
  }
  if (question.dateQuestion) {
    return html`type="date" value="${value}"`;
  }
  if (question.timeQuestion?.duration) {
    return html`pattern="[0-9]{2}:[0-5][0-9]" placeholder="HH:MM" value="${value}"`;
  }
  if (question.timeQuestion) {
    return html`type="time" value="${value}"`;
  }
  const placeholder = question.fileUploadQuestion ? 'File name' : 'Your answer';
  return html`placeholder="${placeholder}" value="${value}"`;
}

function renderControl(view: QuestionView): Html | Html[] {
  const { item, question, fields } = view;
  if (question.choiceQuestion) {
    return question.choiceQuestion.type === 'DROP_DOWN'
      ? renderDropdown(view)
      : renderOptions(view);
  }
  if (listSelectableValues(item).length > 0) {
    return renderTable(item, fields);
  }
  const name = getEntryName(question);
  const value = fields.get(name) ?? '';
  return question.textQuestion?.paragraph
    ? html`<textarea name="${name}" aria-label="${item.title}" rows="3">${value}</textarea>`
    : html`<input
        name="${name}"
        aria-label="${item.title}"
        ${renderInputAttributes(question, value)}
      />`;
}

export function renderItem(item: Item, fields: URLSearchParams, hasError: boolean): Html {
  const { imageItem, questionItem, questionGroupItem, videoItem } = item;
  const [question] = listQuestions(item);
  const requiredMark = question?.required && html`<span class="error" aria-hidden="true">*</span>`;
  return html`<section>
    <fieldset>
      <legend>${item.title} ${requiredMark}</legend>
      ${item.description && html`<p>${item.description}</p>`}
      ${renderImage((imageItem ?? questionItem ?? questionGroupItem)?.image)}
      ${videoItem && html`<p>Video: ${videoItem.video?.youtubeUri}</p>`}
      ${question && renderControl({ item, question, fields })}
      ${hasError && html`<p class="error" role="alert">This is a required question</p>`}
    </fieldset>
  </section>`;
}
