import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { useLapelTheme } from '../../styles/theme';

interface Props {
  children: ReactNode;
  numberOfLines?: number;
  centred?: boolean;
}

/** Secondary text. */
export function Hint({ children, numberOfLines, centred }: Props): ReactElement {
  const { colors } = useLapelTheme();
  return (
    <Text
      variant="bodyMedium"
      numberOfLines={numberOfLines}
      style={{ color: colors.onSurfaceVariant, textAlign: centred ? 'center' : undefined }}
    >
      {children}
    </Text>
  );
}
