import { CancelAdmissionScreen } from '@/features/corrections/screens/CancelAdmissionScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('correct_visits', CancelAdmissionScreen);
