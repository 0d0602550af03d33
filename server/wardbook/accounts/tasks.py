from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from wardbook.accounts.models import OtpChallenge, OtpSend, Session, SsoAttempt


@shared_task
def purge_expired_credentials() -> None:
    """Delete the rows older than a token's lifetime, which outlasts every code and lockout."""
    cutoff = timezone.now() - AccessToken.lifetime
    Session.objects.filter(created_at__lt=cutoff).delete()
    SsoAttempt.objects.filter(created_at__lt=cutoff).delete()
    OtpSend.objects.filter(created_at__lt=cutoff).delete()
    OtpChallenge.objects.filter(sent_at__lt=cutoff, attempts_reset_at__lt=cutoff).delete()
