import { ClinicalDetailsScreen } from '@/features/chart/screens/ClinicalDetailsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('set_diagnosis', ClinicalDetailsScreen);
