from dev.providers.base import DEMO_ACCOUNT
from tests.integrations.workspace import read_fields
from tests.support.exports import download_export


async def test_unconfirmed_reply_is_listed_with_its_account_and_resolved_recipients(user, workspace, gmail):
    await workspace.update_agent(requiresConfirmation=False)
    mail = (await workspace.get_result("search_mail"))["items"][0]

    result = await workspace.get_result("send_mail", reply_to_message_id=mail["id"], body="Thanks")

    [action] = await user.list_items("/history")
    fields = read_fields(action)
    assert DEMO_ACCOUNT in action["account"]
    assert (fields["to"], fields["subject"], fields["body"]) == (
        result["to"],
        f"Re: {mail['subject']}",
        "Thanks",
    )


async def test_export_names_a_connected_account_without_its_credentials(user, gmail):
    [account] = (await download_export(user)).read_records("integrations")

    assert account["label"] == DEMO_ACCOUNT
    assert not {"encryptedCredentials", "encryptedWebhookSecret", "grantKey"} & account.keys()
