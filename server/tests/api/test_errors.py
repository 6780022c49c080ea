def test_unknown_path_has_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json == {"code": "not_found", "message": "Not Found", "details": {}}


def test_body_over_64_kb_is_refused(client):
    response = client.put("/me", json={"displayName": "a" * 65_536})

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


def test_malformed_json_is_refused(client):
    assert (
        client.put("/me", data="{", content_type="application/json").json["code"] == "bad_request"
    )


def test_page_size_over_100_is_refused(client):
    assert list(client.get("/practice/history?limit=101").json["details"]) == ["limit"]


def test_malformed_cursor_is_refused(client):
    assert client.get("/practice/history?cursor=nonsense").status_code == 422


def test_deeply_nested_json_is_refused(anonymous_client):
    assert anonymous_client.post("/auth/code", data="[" * 60_000).json["code"] == "bad_request"
