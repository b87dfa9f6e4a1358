import { type AnswerOption, describeQuestion } from '@/components/import/describeQuestion';
import { CheckMark } from '@/components/ui/CheckMark';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatter } from '@/hooks/useFormatter';
import type { FormatQuestion } from '@/lib/transfer/preview/formats';

type FormatQuestionCardProps = {
  question: FormatQuestion;
  answer: AnswerOption['value'] | undefined;
  onAnswer: (answer: AnswerOption['value']) => void;
};

/** Shows all options until one is chosen, and then a single row that changes the answer. */
export function FormatQuestionCard({ question, answer, onAnswer }: FormatQuestionCardProps) {
  const chooseOption = useChoice();
  const { prompt, title, options } = describeQuestion(question, useFormatter());
  const selectedOption = options.find(({ value }) => value === answer);

  async function changeAnswer() {
    const value = await chooseOption({ title: prompt, options, selectedValue: answer });
    if (value !== null) onAnswer(value);
  }

  if (selectedOption) {
    return (
      <RowGroup>
        <ListRow
          icon="checkmark-circle-outline"
          title={title}
          value={selectedOption.label}
          onPress={() => void changeAnswer()}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="help" tone="expiring" />}
        title={prompt}
        subtitle="Your answer applies to every row like it."
      />
      {options.map(({ value, label, subtitle }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={false}
          title={label}
          subtitle={subtitle}
          accessory={<CheckMark isChecked={false} />}
          onPress={() => onAnswer(value)}
        />
      ))}
    </RowGroup>
  );
}
