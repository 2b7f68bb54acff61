def get_error(response):
    """Check that the response has the API's error body, and return its status and code."""
    body = response.json()
    assert body.keys() == {"code", "message"}, f"status={response.status_code} body={body}"
    return response.status_code, body["code"]


def get_versions(records):
    return [record["version"] for record in records]
