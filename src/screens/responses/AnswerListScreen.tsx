export function AnswerListScreen(_props: object): null {
  return null;
}
