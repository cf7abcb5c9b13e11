import { useAppDispatch } from '@/src/store/hooks';
import { noticeShown } from '@/src/store/notice';

/** Says so when the phone has no app for a hand-off. */
export function useHandOff() {
  const dispatch = useAppDispatch();
  return (opening: Promise<unknown>, app: string) =>
    opening.catch(() => dispatch(noticeShown(`Couldn't open a ${app} app on this phone.`)));
}
