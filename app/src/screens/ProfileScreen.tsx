import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@assets/theme';
import { SignInOffer } from '@components/account/SignInOffer';
import { Card, useCardStyle } from '@components/common/Card';
import { Heading } from '@components/common/Heading';
import { LeadingRow } from '@components/common/LeadingRow';
import { ScreenFrame } from '@components/common/ScreenFrame';
import { Words } from '@components/common/Words';
import { HomeSpotCard } from '@components/profile/HomeSpotCard';
import { LeaveButtons } from '@components/profile/LeaveButtons';
import { WindUnitCard } from '@components/profile/WindUnitCard';
import type { ScreenProps } from '@navigators/routes';
import { selectUser } from '@store/account/selectors';
import { selectGearRefusals } from '@store/gear/selectors';
import { useWindSelector } from '@store/hooks';

export const ProfileScreen = ({
  navigation,
}: ScreenProps<'Profile'>): ReactElement => {
  const { t } = useTranslation(['account', 'gear']);
  const { quiet } = usePalette();
  const card = useCardStyle(false);
  const user = useWindSelector(selectUser);
  const hasRefusals = useWindSelector(selectGearRefusals).length > 0;

  return (
    <ScreenFrame title={t('profile')}>
      {user ? (
        <>
          <Card>
            <Heading size={16}>{t('account')}</Heading>
            {user.email !== null && <Words size={16}>{user.email}</Words>}
            <Words color={quiet}>
              {t('signedInWith', { provider: t(`providers.${user.provider}`) })}
            </Words>
          </Card>
          <HomeSpotCard
            onPick={() => navigation.popTo('Map', { pick: 'home' })}
          />
        </>
      ) : (
        <SignInOffer />
      )}
      <WindUnitCard />
      <LeadingRow
        title={t('gear:title')}
        note={user && hasRefusals ? t('gear:someRefused') : undefined}
        style={card}
        onPress={() => navigation.navigate('Gear')}
      />
      {user && <LeaveButtons provider={user.provider} />}
    </ScreenFrame>
  );
};
