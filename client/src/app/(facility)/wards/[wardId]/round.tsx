import { VitalsRoundScreen } from '@/features/rounds/screens/VitalsRoundScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('write_chart', VitalsRoundScreen);
