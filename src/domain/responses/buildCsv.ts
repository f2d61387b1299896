import { formatISO9075, lightFormat } from 'date-fns';
import Papa from 'papaparse';

import { buildFileName } from '../fileName';
import { isQuizForm } from '../forms/questions';
import type { Form, FormResponse } from '../forms/types';
import { type CompactResponse, getAnswerValues } from './compactResponse';
import { getScore } from './marks';
import { getSubmittedAt, sortOldestFirst } from './responseOrder';
import { listResponseQuestions, type ResponseQuestion } from './responseQuestions';

/** Google omits `items` from a form that has none. */
type ExportedForm = Omit<Form, 'items'> & Partial<Pick<Form, 'items'>>;
type ExportedResponse = FormResponse | CompactResponse;

interface Column {
  header: string;
  getCell(response: ExportedResponse): string;
}

const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
const NEGATIVE_NUMBER = /^-\d+([.,]\d+)*$/;

/** The text of the CSV file, with its byte order mark. */
export function buildCsv(form: ExportedForm, responses: readonly ExportedResponse[]): string {
  const columns = listColumns({ ...form, items: form.items ?? [] }, responses);
  const headerRow = columns.map((column) => escapeFormula(column.header));
  const rows = sortOldestFirst(responses).map((response) =>
    columns.map((column) => escapeFormula(column.getCell(response))),
  );
  return Papa.BYTE_ORDER_MARK + Papa.unparse([headerRow, ...rows]);
}

export function buildCsvFileName(title: string | undefined, exportedAt: number): string {
  return buildFileName(title, `-responses-${lightFormat(exportedAt, 'yyyy-MM-dd')}.csv`);
}

function listColumns(form: Form, responses: readonly ExportedResponse[]): Column[] {
  const columns: Column[] = [
    { header: 'Timestamp', getCell: (response) => formatISO9075(getSubmittedAt(response)) },
  ];
  if (isQuizForm(form)) {
    columns.push({ header: 'Score', getCell: (response) => String(getScore(response)) });
  }
  columns.push(...listResponseQuestions(form, responses).map(createQuestionColumn));
  if (responses.some((response) => response.respondentEmail)) {
    columns.push({ header: 'E-mail', getCell: (response) => response.respondentEmail ?? '' });
  }
  return columns;
}

function createQuestionColumn(question: ResponseQuestion): Column {
  const { questionId } = question;
  return {
    header: getHeader(question),
    getCell(response) {
      const answer = response.answers?.[questionId] ?? [];
      return (Array.isArray(answer) ? answer : getAnswerValues(answer)).join('; ');
    },
  };
}

function getHeader({ type, questionId, title, rowQuestion }: ResponseQuestion): string {
  if (type === 'deleted') {
    return `Deleted question (${questionId})`;
  }
  const itemTitle = title || 'Untitled question';
  return rowQuestion ? `${itemTitle} [${rowQuestion.title ?? ''}]` : itemTitle;
}

/** Papa Parse's `escapeFormulae` would also quote the cell, and turn `-5` into text. */
function escapeFormula(cell: string): string {
  return FORMULA_PREFIX.test(cell) && !NEGATIVE_NUMBER.test(cell) ? `'${cell}` : cell;
}
