"""The magic sign-in mail, sent by SMTP."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlencode, urlsplit

import aiosmtplib
import structlog

from deskmates.accounts.magic import MagicCredentials
from deskmates.accounts.schemas import MagicMailRequest
from deskmates.core.errors import DeskmatesError
from deskmates.core.localization import LocalizedText
from deskmates.core.settings import Settings

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 10
LOOPBACK_HOSTS = {"localhost", "127.0.0.1"}

SUBJECT = LocalizedText(en="Sign in to Deskmates", es="Inicia sesión en Deskmates", zh="登录 Deskmates")
BODY = LocalizedText(
    en="Your Deskmates code is {code}\n\nOr open this link on your phone:\n{link}\n\n"
    "It works once, for 15 minutes. If you didn't ask for it, ignore this mail.",
    es="Tu código de Deskmates es {code}\n\nO abre este enlace en tu teléfono:\n{link}\n\n"
    "Sirve una sola vez, durante 15 minutos. Si no lo pediste, ignora este correo.",
    zh="你的 Deskmates 验证码是 {code}\n\n也可以在手机上打开此链接：\n{link}\n\n"
    "15 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。",
)


class MailUnavailableError(DeskmatesError):
    code = "mail_unavailable"
    status_code = 503


def _build_message(
    settings: Settings, request: MagicMailRequest, credentials: MagicCredentials
) -> EmailMessage:
    query = urlencode({"language": request.language, "token": credentials.token})
    link = settings.build_public_url(f"/auth/magic/open?{query}")
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = request.email
    message["Subject"] = SUBJECT.format(request.language)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(BODY.format(request.language, code=credentials.code, link=link))
    return message


async def send_magic_mail(
    settings: Settings, request: MagicMailRequest, credentials: MagicCredentials
) -> None:
    """Send the mail over TLS. Only a relay on the loopback interface may be unencrypted."""
    if settings.smtp_url is None:
        raise MailUnavailableError("DESKMATES_SMTP_URL is not set")
    url = urlsplit(settings.smtp_url)
    try:
        await aiosmtplib.send(
            _build_message(settings, request, credentials),
            hostname=url.hostname,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            start_tls=url.scheme == "smtp" and url.hostname not in LOOPBACK_HOSTS,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("magic_mail_failed", error_type=type(error).__name__)
        raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from None
