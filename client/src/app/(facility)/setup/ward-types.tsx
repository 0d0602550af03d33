import { WardTypesScreen } from '@/features/setup/screens/WardTypesScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', WardTypesScreen);
