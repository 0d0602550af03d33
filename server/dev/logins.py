"""One test login per role in the demo hospital. The server logs each sign-in code."""

from typing import NamedTuple

from wardbook.accounts.models import Role


class Login(NamedTuple):
    mobile: str
    name: str


TEST_LOGINS = {
    Role.ADMIN: Login("9000000001", "Meera Deshpande"),
    Role.DOCTOR: Login("9000000002", "Dr Anand Iyer"),
    Role.NURSE: Login("9000000003", "Mary Thomas"),
    Role.STAFF: Login("9000000004", "Suresh Pawar"),
}


def print_test_logins() -> None:
    print("Test logins (the sign-in code appears in this log):")
    for role, login in TEST_LOGINS.items():
        print(f"  {role:<7} {login.mobile}  {login.name}", flush=True)
