import { withPermission } from '@/features/shell/components/withPermission';
import { VitalsErrorScreen } from '@/features/vitals/screens/VitalsErrorScreen';

export default withPermission('write_chart', VitalsErrorScreen);
