import { withPermission } from '@/features/shell/components/withPermission';
import { AddVitalsScreen } from '@/features/vitals/screens/AddVitalsScreen';

export default withPermission('write_chart', AddVitalsScreen);
