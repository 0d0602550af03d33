from testing.api import create_client, get_error


def test_unknown_route_has_the_error_shape(client):
    response = client.get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "Not found.", "params": {}}


def test_invalid_token_is_unauthorized(client):
    response = client.get("/me", headers={"Authorization": "Bearer invalid"})

    assert get_error(response) == (401, "token_not_valid")


def test_field_error_names_the_exceeded_limit(admin):
    response = create_client(admin).patch("/me", {"name": "x" * 201})

    assert response.json()["fields"] == {
        "name": [{"code": "max_length", "params": {"max_length": 200}}]
    }


def test_oversized_body_names_the_limit(admin):
    response = create_client(admin).patch("/me", {"name": "x" * 300_000})

    assert get_error(response) == (413, "body_too_large")
    assert response.json()["params"] == {"max_bytes": 262_144}


def test_deeply_nested_body_is_a_parse_error(client):
    response = client.post("/auth/otp/request", "[" * 100_000, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_responses_forbid_caching(admin):
    response = create_client(admin).get("/me")

    assert response.headers["Cache-Control"] == "no-store"
