async def test_status_shows_only_the_host_of_the_push_service(settings, user):
    settings.push_url = "https://operator:password@push.example.invalid/api"

    checks = {check["name"]: check for check in (await user.get_json("/status"))["checks"]}

    assert (checks["push"]["state"], checks["push"]["details"]) == ("configured", ["push.example.invalid"])
