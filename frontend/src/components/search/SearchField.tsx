import { MAX_ADDRESS_LENGTH, type FoundPlace } from '@multistop/core/model';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { AddressSearch } from '@/src/hooks/useAddressSearch';
import { Field, Icon, IconButton, type FieldProps } from '../ui';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  search: AddressSearch;
  onPick: (place: FoundPlace) => void;
  /** Shown at the right until something is typed. */
  whenEmpty?: ReactElement<object>;
}

/** The keyboard's key takes the best match, once it is known and only if it is the house itself. */
export function SearchField({ search, onPick, whenEmpty, ...field }: Props) {
  const submitted = useRef<string | null>(null);
  const takeBest = () => {
    if (submitted.current !== field.value || search.state === 'searching') return;
    submitted.current = null;
    const [best] = search.places;
    if (search.state === 'answered' && best?.precision === 'address') onPick(best);
  };
  const takeBestOnReply = useEffectEvent(takeBest);
  useEffect(() => takeBestOnReply(), [search]);

  return (
    <Field
      hideLabel
      autoCorrect={false}
      autoComplete="off"
      autoCapitalize="none"
      maxLength={MAX_ADDRESS_LENGTH}
      enterKeyHint="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      {...field}
      onSubmitEditing={() => {
        submitted.current = field.value;
        takeBest();
      }}
      before={<Icon name="search" />}
      after={
        field.value ? (
          <IconButton icon="close" label="Clear search" onPress={() => field.onChangeText('')} />
        ) : (
          whenEmpty
        )
      }
    />
  );
}
