import { LogoScreen } from '@/features/documents/screens/LogoScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', LogoScreen);
