import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AskProvider } from '@components/account/contract';
import { ProviderChoice } from '@components/account/ProviderChoice';
import { Card } from '@components/common/Card';
import { ScreenFrame } from '@components/common/ScreenFrame';
import { Strip } from '@components/common/Strip';
import { Trouble } from '@components/common/Trouble';
import { Waiting } from '@components/common/Waiting';
import { Words } from '@components/common/Words';
import type { ScreenProps } from '@navigators/routes';
import {
  selectSessionRefused,
  selectSessionToken,
} from '@store/account/selectors';
import { chooseHome } from '@store/account/syncAccount';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { signIn, type SignInFault } from '@store/session/signIn';
import { refusalSeen } from '@store/session/slice';

type Progress = 'ready' | 'checking' | 'provider' | SignInFault;

export const SignInScreen = ({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement => {
  const { t } = useTranslation('account');
  const dispatch = useWindDispatch();
  const isSignedIn = Boolean(useWindSelector(selectSessionToken));
  const wasRefused = useWindSelector(selectSessionRefused);
  const [progress, setProgress] = useState<Progress>('ready');
  useEffect(() => () => void dispatch(refusalSeen()), [dispatch]);

  const leave = useEffectEvent(() => navigation.goBack());
  useEffect(() => {
    if (isSignedIn) leave();
  }, [isSignedIn]);

  // The buttons stay usable while a provider is asked, as a popup that is lost from sight never answers. So two
  // may answer, and only the first counts.
  const hasProof = useRef(false);
  const attempt = async (ask: AskProvider): Promise<void> => {
    if (hasProof.current) return;
    setProgress('ready');
    const proof = await ask().catch(() => 'provider' as const);
    if (proof === null || hasProof.current) return;
    if (proof === 'provider') return setProgress(proof);
    hasProof.current = true;
    setProgress('checking');
    const fault = await dispatch(signIn(proof));
    hasProof.current = !fault;
    if (fault) setProgress(fault);
    else if (route.params?.pin) dispatch(chooseHome(route.params.pin));
  };

  return (
    <ScreenFrame title={t('signIn')} widest={456}>
      {wasRefused && <Strip glyph="alert-outline" text={t('sessionEnded')} />}
      <Card style={styles.card}>
        <Words size={16}>{t('why')}</Words>
        <ProviderChoice onAttempt={attempt} />
        {progress === 'checking' && <Waiting text={t('signingIn')} />}
        {progress !== 'ready' && progress !== 'checking' && (
          <Trouble text={t(`faults.${progress}`)} />
        )}
      </Card>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ card: { gap: 16 } });
