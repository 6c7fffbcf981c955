import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { Trouble } from '@components/common/Trouble';

type Parts = typeof import('./laterParts');

let arrived: Parts | 'failed' | undefined;
let loading: Promise<Parts | 'failed'> | undefined;

const loadAfterPaint = (): Promise<Parts | 'failed'> =>
  (loading ??= new Promise((painted) =>
    requestAnimationFrame(() => setTimeout(painted))
  )
    .then(() => import('./laterParts'))
    .catch(() => 'failed' as const)
    .then((parts) => (arrived = parts)));

const Gap = ({ failed }: { failed: boolean }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={[styles.gap, { backgroundColor: usePalette().screen }]}>
      {/* A browser does not ask again for a module that has failed. */}
      {failed && (
        <Trouble text={t('partlyLoaded')} onRetry={() => location.reload()} />
      )}
    </View>
  );
};

/** The map and the other screens are half of the script, so they load once the pill is painted. */
export const later = <Name extends keyof Parts>(name: Name): Parts[Name] =>
  function LatePart(props: object): ReactElement {
    const [parts, setParts] = useState(arrived);
    useEffect(() => void loadAfterPaint().then(setParts), []);
    if (typeof parts !== 'object') return <Gap failed={parts === 'failed'} />;
    const Part = parts[name] as ComponentType;
    return <Part {...props} />;
  };

const styles = StyleSheet.create({
  gap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 64,
  },
});
