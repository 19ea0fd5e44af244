import email.policy
from email.message import EmailMessage

DEFAULT_HEADERS = {"From": "Maya <maya@example.com>", "To": "demo@example.com", "Subject": "Hello"}


def build_raw_mail(text="Hello", *, headers=None, attachment=None):
    message = EmailMessage(email.policy.SMTP.clone(max_line_length=998))
    for name, value in (DEFAULT_HEADERS | (headers or {})).items():
        message[name] = value
    message.set_content(text)
    if attachment:
        file_name, mime, content = attachment
        message.add_attachment(content, *mime.split("/"), filename=file_name)
    return message.as_bytes()
