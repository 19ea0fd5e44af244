"""The page behind a magic link. It redeems nothing, so a mail scanner cannot spend the link."""

from html import escape
from urllib.parse import urlencode

from fastapi.responses import HTMLResponse

from deskmates.core.localization import Language, LocalizedText

BUTTON_LABEL = LocalizedText(en="Open Deskmates", es="Abrir Deskmates", zh="打开 Deskmates")
HINT = LocalizedText(
    en="Not on your phone? Type the code from the mail into the app.",
    es="¿No estás en tu teléfono? Escribe en la app el código del correo.",
    zh="不在手机上？请在应用中输入邮件里的验证码。",
)
PAGE_TEMPLATE = """<!doctype html>
<html lang="{language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Deskmates</title>
<body style="font: 16px/1.5 system-ui; text-align: center; padding: 20vh 24px 0">
<h1>Deskmates</h1>
<a href="{app_url}" style="display: inline-block; padding: 12px 28px; border-radius: 24px;
  background: #9333EA; color: #FFF; font-weight: 600; text-decoration: none">{button_label}</a>
<p>{hint}</p>
</body>
</html>"""
RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
}


def render_link_page(token: str, language: Language) -> HTMLResponse:
    page = PAGE_TEMPLATE.format(
        language=language,
        app_url=escape(f"deskmates://magic?{urlencode({'token': token})}"),
        button_label=BUTTON_LABEL.format(language),
        hint=HINT.format(language),
    )
    return HTMLResponse(page, headers=RESPONSE_HEADERS)
