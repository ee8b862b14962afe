import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type Props = { title: string; withBack: boolean; action?: ReactNode };

export function ScreenHeader({ title, withBack, action }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      {withBack && <IconButton raised icon={ArrowLeft} label="Back" onPress={navigation.goBack} />}
      <Column fill>
        <AppText role="heading" aria-level={1} variant={withBack ? 'title' : 'display'} tight>
          {title}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}
