import { WIND_UNITS } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/common/Card';
import { Choice } from '@components/common/Choice';
import { Heading } from '@components/common/Heading';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import { unitChosen } from '@store/preferences/slice';
import { unitText } from '@utils/windText';

export const WindUnitCard = (): ReactElement => {
  const { t } = useTranslation('account');
  const dispatch = useWindDispatch();
  return (
    <Card>
      <Heading size={16}>{t('windUnit')}</Heading>
      <Choice
        label={t('windUnit')}
        values={WIND_UNITS}
        chosen={useWindSelector(selectWindUnit)}
        titleOf={(unit) => (unit === 'kt' ? t('knots') : unitText(unit))}
        onChoose={(unit) => dispatch(unitChosen(unit))}
      />
    </Card>
  );
};
