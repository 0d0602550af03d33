import { DischargeScreen } from '@/features/admissions/screens/DischargeScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('discharge_patients', DischargeScreen);
