import random

from PIL import Image

from deskmates.integrations.toolsets.mail.offloading import MAX_THREAD_MAIL_BYTES
from dev.providers.sample_calls import ATTACHMENT_ID, MAIL


async def test_mail_above_the_thread_limit_is_encoded_and_parsed_intact(workspace):
    await workspace.connect("gmail")
    image = Image.frombytes("RGB", (1_100, 1_100), random.Random(0).randbytes(3 * 1_100**2))
    content = await workspace.upload_image(image)
    assert len(content) > MAX_THREAD_MAIL_BYTES
    gmail = workspace.fakes.apis["gmail"]

    await workspace.get_result("send_mail", **MAIL, attachment_ids=[ATTACHMENT_ID])
    mail = await workspace.get_result("read_mail", message_id=list(gmail.items)[-1])

    assert next(gmail.sent_messages[0].iter_attachments()).get_content() == content
    assert (mail["text"], mail["attachments"][0]["name"]) == (MAIL["body"], "logo.png")
