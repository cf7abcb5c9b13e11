import NetInfo from '@react-native-community/netinfo';

export function watchConnection(onChange: (online: boolean) => void): () => void {
  // The default probe would call a third party; our own requests show whether the backend answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
