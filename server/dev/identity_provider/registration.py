"""The values that the provider and `dev.settings` agree on."""

# An identifier that is never fetched. It stays the same when the provider's address changes.
ISSUER = "https://identity.wardbook.test"
CLIENT_ID = "wardbook"
CLIENT_SECRET = "development-only-client-secret"
# Another application of the same organisation. Wardbook must refuse its ID tokens.
OTHER_CLIENT_ID = "pharmacy"
# The demo hospital's doctor has linked this account.
DEMO_DOCTOR_SUBJECT = "anand.iyer"
