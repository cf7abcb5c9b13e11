import { useState } from 'react';
import { dropTokens } from '@/src/api/tokens';
import type { LaunchFailure } from '@/src/hooks/useLaunch';
import { keyValue } from '@/src/services/storage/keyValue';
import { eraseShardFile } from '@/src/services/storage/shardFile';
import { BlankSlate, Button, ConfirmSheet } from '../ui';

const WORDS = {
  unreadable: {
    title: "Couldn't open your routes",
    message: "This phone's storage didn't answer. Nothing has been changed.",
    retry: 'Try again',
  },
  newer: {
    title: 'Update the app',
    message: 'Your routes were saved by a newer version. Nothing has been changed.',
    retry: 'Try again',
  },
  elsewhere: {
    title: 'Open in another tab',
    message: 'Multistop works in one tab at a time.',
    retry: 'Use it here',
  },
};

export function LaunchProblem({
  problem,
  onRetry,
}: {
  problem: LaunchFailure;
  onRetry: () => void;
}) {
  const [resetting, setResetting] = useState(false);
  const { title, message, retry } = WORDS[problem];
  async function reset() {
    setResetting(false);
    await Promise.allSettled([eraseShardFile(keyValue), dropTokens()]);
    onRetry();
  }
  return (
    <BlankSlate icon="file-tray-full-outline" title={title} message={message}>
      <Button title={retry} onPress={onRetry} />
      {problem === 'unreadable' && (
        <Button look="text" tone="failed" title="Start over" onPress={() => setResetting(true)} />
      )}
      {resetting && (
        <ConfirmSheet
          title="Clear this phone's copy?"
          message="Synced routes return when you sign in. Changes that never synced are lost."
          confirm="Clear and sign in"
          onConfirm={reset}
          onClose={() => setResetting(false)}
        />
      )}
    </BlankSlate>
  );
}
