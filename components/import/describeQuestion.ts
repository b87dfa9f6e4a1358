import { quoteText } from '@/components/import/importMessages';
import type { Formatter } from '@/lib/domain/createFormatter';
import { DATE_ORDERS, type DateOrder } from '@/lib/transfer/cells/parseDate';
import type { FormatQuestion, Formats } from '@/lib/transfer/preview/formats';

export interface AnswerOption {
  value: Formats[keyof Formats];
  label: string;
  subtitle?: string;
}

interface QuestionText {
  prompt: string;
  /** Names the setting once the question is answered. */
  title: string;
  options: AnswerOption[];
}

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

const PRICE_OPTIONS: AnswerOption[] = [
  { value: 'total', label: 'The whole row', subtitle: 'What all of it cost' },
  { value: 'kilogram', label: 'Each, or per kg', subtitle: 'One piece, pack, litre or kilogram' },
  { value: 'unit', label: 'The row’s own unit', subtitle: 'Also one gram, ounce or pound' },
];

const WEIGHT_OPTIONS: AnswerOption[] = [
  { value: 'g', label: 'Grams' },
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
  { value: 'oz', label: 'Ounces' },
];

export function describeQuestion(question: FormatQuestion, formatter: Formatter): QuestionText {
  const example = quoteText(question.text);
  switch (question.format) {
    case 'dateOrder': {
      const options = DATE_ORDERS.flatMap((value) => {
        const date = question.readings[value];
        const label = DATE_ORDER_LABELS[value];
        return date ? [{ value, label, subtitle: formatter.formatDate(date, 'long') }] : [];
      });
      return { prompt: `Which date is ${example}?`, title: 'Dates', options };
    }
    case 'decimalSeparator': {
      const options = (['.', ','] as const).map((value) => {
        const number = question.readings[value] ?? 0;
        return question.text.includes(value)
          ? { value, label: 'Decimals', subtitle: `About ${Math.round(number)}` }
          : { value, label: 'Thousands', subtitle: `Exactly ${number}` };
      });
      return { prompt: `How much is ${example}?`, title: `Numbers like ${question.text}`, options };
    }
    case 'priceBasis':
      return {
        prompt: `What is the price ${example} for?`,
        title: 'Prices',
        options: PRICE_OPTIONS,
      };
    case 'weightUnit':
      return {
        prompt: `What unit is the weight ${example} in?`,
        title: 'Weights',
        options: WEIGHT_OPTIONS,
      };
  }
}
