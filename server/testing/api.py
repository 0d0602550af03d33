from rest_framework.test import APIClient

from wardbook.accounts.services.sessions import start_session


def create_client(staff):
    """Return an API client with a new session of `staff` and that profile's facility header."""
    client = APIClient()
    client.credentials(
        HTTP_AUTHORIZATION=f"Bearer {start_session(staff.user)}",
        HTTP_X_FACILITY_ID=str(staff.facility_id),
    )
    return client


def get_error(response):
    return response.status_code, response.json().get("code")


def get_field_error_codes(response):
    assert get_error(response) == (400, "validation_error")
    return {name: errors[0]["code"] for name, errors in response.json()["fields"].items()}
