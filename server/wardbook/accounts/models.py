from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q

from wardbook.core.limits import MAX_IDENTIFIER_LENGTH, MAX_NAME_LENGTH
from wardbook.core.models import BaseModel


class Role(models.TextChoices):
    ADMIN = "admin"
    DOCTOR = "doctor"
    NURSE = "nurse"
    STAFF = "staff"


class User(BaseModel, AbstractBaseUser):
    """A person who can sign in. `role` describes the profession and grants no permission."""

    mobile = models.CharField(max_length=10, unique=True, null=True)
    sso_issuer = models.TextField(blank=True)
    sso_subject = models.TextField(blank=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    role = models.CharField(choices=Role, blank=True)
    registration_no = models.CharField(max_length=MAX_IDENTIFIER_LENGTH, blank=True)

    USERNAME_FIELD = "mobile"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="user_unique_sso_identity",
                fields=["sso_issuer", "sso_subject"],
                condition=~Q(sso_subject=""),
            )
        ]


class Session(BaseModel):
    """One sign-in. A token is valid only while its session is not revoked."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    revoked_at = models.DateTimeField(null=True)


class OtpChallenge(models.Model):
    """The current sign-in code and the failed attempts of one mobile number."""

    mobile = models.CharField(max_length=10, primary_key=True)
    # Empty before the first send and after the code is used.
    code_hash = models.CharField(max_length=64, blank=True)
    sent_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    attempts_reset_at = models.DateTimeField()


class OtpSend(BaseModel):
    """One sent code, counted against the hourly send limits."""

    mobile = models.CharField(max_length=10, db_index=True)
    client_address = models.TextField(db_index=True)


class SsoAttempt(BaseModel):
    """One single sign-on, from its start in the app until the app exchanges the deep-link code."""

    client_address = models.TextField()
    return_url = models.TextField()
    # Binds the deep-link code to the app that started the attempt.
    app_code_challenge = models.TextField()
    # Null after the provider's callback, which is accepted once.
    state = models.TextField(unique=True, null=True)
    nonce = models.TextField()
    provider_code_verifier = models.TextField()
    # The remaining fields are set when the provider has identified the user.
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True, null=True)
    code_expires_at = models.DateTimeField(null=True)
