export type OptionName =
  | 'dateColumn'
  | 'weightColumn'
  | 'heightColumn'
  | 'person'
  | 'dateOrder'
  | 'weightUnit'
  | 'heightUnit'
  | 'weightNotation'
  | 'heightNotation';

/** Each answer is the `value` of one of its question's choices. */
export type Answers = Partial<Record<OptionName, string>>;

export interface Question<Value extends string = string> {
  option: OptionName;
  choices: readonly { value: Value; label: string }[];
  /** A value from the file that shows the ambiguity. */
  sampleText?: string;
}

/** Collects what a file leaves ambiguous. */
export interface QuestionLog {
  questions: Question[];
  requiredOptions: OptionName[];
  /** Records `question`, and returns its answer or undefined if there is none yet. */
  askQuestion: <Value extends string>(question: Question<Value>) => Value | undefined;
}

export function createQuestionLog(answers: Answers): QuestionLog {
  const questions: Question[] = [];
  const requiredOptions: OptionName[] = [];
  return {
    questions,
    requiredOptions,
    askQuestion(question) {
      const choice = question.choices.find(({ value }) => value === answers[question.option]);
      questions.push(question);
      if (!choice) requiredOptions.push(question.option);
      return choice?.value;
    },
  };
}
