import type { ReactElement } from 'react';
import { Backdrop, Logo, Pulse, Text } from '../../elements';
import { styles } from './SplashStyle';

export function SplashScreen(): ReactElement {
  return (
    <Backdrop style={styles.screen}>
      <Pulse>
        <Logo size={110} />
      </Pulse>
      <Text variant="display" color="white" aria-hidden>
        Rumfa
      </Text>
    </Backdrop>
  );
}
