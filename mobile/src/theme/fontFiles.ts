import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import jakartaBold from '../../assets/fonts/PlusJakartaSans-Bold.ttf';
import { fonts } from './tokens';

export const fontFiles: Record<string, number> = {
  [fonts.regular]: interRegular,
  [fonts.strong]: interSemiBold,
  [fonts.title]: jakartaBold,
};
