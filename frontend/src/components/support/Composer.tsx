import { chatMessageSchema } from '@multistop/core/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, tones } from '@/constants/theme';
import { Field, IconButton, layout } from '../ui';

export function Composer({ onSend }: { onSend: (body: string) => void }) {
  const [draft, setDraft] = useState('');
  const { data: body, error } = chatMessageSchema.shape.body.safeParse(draft);

  function send() {
    if (!body) return;
    setDraft('');
    onSend(body);
  }

  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Field
          label="Message"
          hideLabel
          multiline
          placeholder="Write to support"
          value={draft}
          onChangeText={setDraft}
          error={draft.trim() ? error?.issues[0]?.message : undefined}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="send"
        label="Send"
        color={palette.onDark}
        disabled={!body}
        onPress={send}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120 },
  send: { backgroundColor: tones.brand.dark },
});
