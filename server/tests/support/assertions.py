def assert_error(response, expected_status_code, expected_code):
    assert response.status_code == expected_status_code, response.text
    assert response.json()["code"] == expected_code, response.text
