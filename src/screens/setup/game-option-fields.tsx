import type { ReactNode } from 'react';

import { SERIES_LENGTHS } from '@/domain/match';
import type { BestOf } from '@/domain/setup';
import type { ScoringChoice, SetupErrors, SetupForm } from '@/domain/setup-form';
import { RowCard } from '@/ui/card';
import { Choice, type Option } from '@/ui/choice';
import { Field, TextField } from '@/ui/field';
import { SwitchRow } from '@/ui/rows';

type Props = Readonly<{
  form: SetupForm;
  errors: SetupErrors;
  onChange: (changes: Partial<SetupForm>) => void;
}>;

const BEST_OF_OPTIONS = ([1, ...SERIES_LENGTHS] as const).map((value): Option<BestOf> => ({
  value,
  label: String(value),
  testID: `best-of-${value}`,
}));

const DARTS_SCORING_OPTIONS: Option<ScoringChoice>[] = [
  { value: 'simple', label: 'Count legs', testID: 'scoring-simple' },
  { value: 501, label: '501', testID: 'scoring-501' },
  { value: 301, label: '301', testID: 'scoring-301' },
];

const FINISH_OPTIONS: Option<boolean>[] = [
  { value: true, label: 'Double out', testID: 'out-double' },
  { value: false, label: 'Straight out', testID: 'out-straight' },
];

const CORNHOLE_SCORING_OPTIONS: Option<ScoringChoice>[] = [
  { value: 'simple', label: 'Tap points', testID: 'scoring-simple' },
  { value: 'rounds', label: 'Rounds', testID: 'scoring-rounds' },
];

function ChoiceField<Key extends 'bestOf' | 'scoringChoice' | 'doubleOut'>({
  label,
  name,
  options,
  form,
  onChange,
}: Props & Readonly<{ label: string; name: Key; options: Option<SetupForm[Key]>[] }>): ReactNode {
  return (
    <Field label={label}>
      <Choice
        label={label}
        options={options}
        value={form[name]}
        onChange={(value) => onChange({ [name]: value })}
      />
    </Field>
  );
}

function DropRuleFields({ form, errors, onChange }: Props): ReactNode {
  return (
    <>
      <RowCard>
        <SwitchRow
          label="House rule: passing the target drops you back"
          value={form.hasDropRule}
          onChange={(hasDropRule) => onChange({ hasDropRule })}
          testID="drop-rule"
        />
      </RowCard>
      {form.hasDropRule && (
        <TextField
          label="Drop back to"
          value={form.dropScore}
          onChangeText={(dropScore) => onChange({ dropScore })}
          inputMode="numeric"
          returnKeyType="done"
          note="15, 13 or 11 are usual"
          error={errors.dropScore}
          testID="drop-score"
          errorTestID="drop-score-error"
        />
      )}
    </>
  );
}

export function GameOptionFields(props: Props): ReactNode {
  const hasDetailedScoring = props.form.scoringChoice !== 'simple';
  const bestOfField = (
    <ChoiceField {...props} label="Best of" name="bestOf" options={BEST_OF_OPTIONS} />
  );

  switch (props.form.gameType) {
    case 'table_tennis':
      return bestOfField;
    case 'darts':
      return (
        <>
          <ChoiceField
            {...props}
            label="Scoring"
            name="scoringChoice"
            options={DARTS_SCORING_OPTIONS}
          />
          {hasDetailedScoring && (
            <ChoiceField {...props} label="Finish" name="doubleOut" options={FINISH_OPTIONS} />
          )}
        </>
      );
    case 'cornhole':
      return (
        <>
          <ChoiceField
            {...props}
            label="Scoring"
            name="scoringChoice"
            options={CORNHOLE_SCORING_OPTIONS}
          />
          {hasDetailedScoring && <DropRuleFields {...props} />}
          {bestOfField}
        </>
      );
  }
}
