import { AuditLogScreen } from '@/features/audit/screens/AuditLogScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('view_audit_log', AuditLogScreen);
