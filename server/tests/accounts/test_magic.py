from urllib.parse import parse_qs, urlsplit

import pytest

from tests.support.assertions import assert_error
from tests.support.client import UserClient
from tests.support.server import PASSWORD

EMAIL = "ada@example.com"


@pytest.fixture
def request_mail(server, mail_sink):
    async def request_mail(email=EMAIL):
        assert (await server.anonymous.post("/auth/magic", {"email": email})).status_code == 202
        return mail_sink.latest_mail_by_recipient[email]

    return request_mail


async def redeem_code(server, code, email=EMAIL):
    return await server.anonymous.post("/auth/magic/verify", {"email": email, "code": code})


async def redeem_link(server, link):
    return await server.anonymous.post(
        "/auth/magic/verify", {"token": parse_qs(urlsplit(link).query)["token"][0]}
    )


async def test_fault_32_opening_the_link_does_not_spend_it(server, request_mail):
    mail = await request_mail()
    for _ in range(2):
        assert "deskmates://magic?token=" in (await server.http_client.get(mail.link)).text

    assert (await redeem_link(server, mail.link)).status_code == 200
    assert_error(await redeem_link(server, mail.link), 400, "invalid_magic_code")


async def test_code_for_a_new_address_is_a_signup(server, request_mail):
    response = await redeem_code(server, (await request_mail()).code)

    assert response.json()["user"]["coinBalance"] == 20


async def test_redeeming_the_code_spends_the_link(server, request_mail):
    mail = await request_mail()
    await redeem_code(server, mail.code)

    assert_error(await redeem_link(server, mail.link), 400, "invalid_magic_code")


async def test_code_expires_after_15_minutes(server, request_mail):
    mail = await request_mail()
    await server.advance_time(minutes=15, seconds=1)

    assert_error(await redeem_code(server, mail.code), 400, "invalid_magic_code")


async def test_code_is_refused_after_five_wrong_attempts(server, request_mail):
    mail = await request_mail()
    for _ in range(5):
        await redeem_code(server, "wrong")

    assert_error(await redeem_code(server, mail.code), 400, "invalid_magic_code")


async def test_first_magic_sign_in_locks_out_whoever_registered_the_address(server, request_mail):
    registrant = await server.sign_up(email=EMAIL)

    response = await redeem_code(server, (await request_mail()).code)

    assert response.json()["shouldSetPassword"]
    assert (await registrant.get("/me")).status_code == 401
    assert (
        await server.anonymous.post("/auth/login", {"email": EMAIL, "password": PASSWORD})
    ).status_code == 400


async def test_later_magic_sign_in_keeps_other_sessions(server, request_mail):
    first_device = UserClient(server, (await redeem_code(server, (await request_mail()).code)).json())

    await redeem_code(server, (await request_mail()).code)

    assert (await first_device.get("/me")).status_code == 200


async def test_magic_sign_in_allows_a_password_reset(server, request_mail):
    user = UserClient(server, (await redeem_code(server, (await request_mail()).code)).json())

    await user.put("/me/password", {"password": PASSWORD})

    assert (await server.log_in(user)).id == user.id


async def test_link_page_escapes_the_token(server):
    response = await server.anonymous.get("/auth/magic/open", params={"token": '"><script>'})

    assert "<script>" not in response.text


async def test_magic_mail_is_rate_limited(server, settings, request_mail):
    settings.rate_limits_enabled = True
    for _ in range(5):
        await request_mail()

    assert_error(await server.anonymous.post("/auth/magic", {"email": EMAIL}), 429, "rate_limited")


async def test_missing_smtp_setting_is_reported(server):
    assert_error(await server.anonymous.post("/auth/magic", {"email": EMAIL}), 503, "mail_unavailable")
