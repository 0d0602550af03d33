from typing import Any
from urllib.parse import urlsplit

from oauth2_provider.oauth2_validators import OAuth2Validator


class RequestValidator(OAuth2Validator):
    # Puts every claim in the ID token, whatever the requested scopes.
    oidc_claim_scope = None

    def get_additional_claims(self, request: Any) -> dict[str, str]:
        user = request.user
        return {"sub": user.username, "name": user.first_name, "email": user.email}

    def validate_redirect_uri(self, client_id: str, redirect_uri: str, *args: Any) -> bool:
        # The development server answers on every address of the machine.
        return urlsplit(redirect_uri).path == "/auth/sso/callback"
