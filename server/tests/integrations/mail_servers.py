"""Real Dovecot and aiosmtpd servers on loopback, with certificates from a test authority."""

import asyncio
import grp
import os
import pwd
import shutil
import socket
import ssl
import tempfile
from contextlib import asynccontextmanager
from pathlib import Path

from aiosmtpd.smtp import SMTP, AuthResult
from imapclient import IMAPClient

from tests.support.waiting import TIMEOUT_SECONDS, wait_until

DOVECOT_PATH = shutil.which("dovecot", path=f"{os.environ['PATH']}:/usr/sbin")
USERNAME = "demo@example.com"
PASSWORD = 'app "password"'

DOVECOT_CONFIGURATION = """
base_dir = {directory}/run
state_dir = {directory}/state
log_path = {directory}/log
protocols = imap
listen = 127.0.0.1
ssl = required
ssl_cert = <{directory}/server.pem
ssl_key = <{directory}/server.pem
default_login_user = {user}
default_internal_user = {user}
default_internal_group = {group}
first_valid_uid = 1
auth_failure_delay = 0
mail_location = maildir:{directory}/mail
mail_fsync = never
passdb {{
  driver = passwd-file
  args = {directory}/passwords
}}
userdb {{
  driver = static
  args = uid={user} gid={group} home={directory}
}}
service anvil {{
  chroot =
  unix_listener anvil-auth-penalty {{
    mode = 0
  }}
}}
service imap-login {{
  chroot =
  inet_listener imap {{
    port = {starttls_port}
  }}
  inet_listener imaps {{
    port = {tls_port}
  }}
}}
"""


class Dovecot:
    def __init__(self, authority):
        self.client_context = ssl.create_default_context(cadata=authority.cert_pem.bytes().decode())
        # A bound socket reserves each port. With SO_REUSEADDR, Dovecot can still listen on it.
        self.reservations = [socket.socket(), socket.socket()]
        for reservation in self.reservations:
            reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
            reservation.bind(("127.0.0.1", 0))
        self.tls_port, self.starttls_port = (
            reservation.getsockname()[1] for reservation in self.reservations
        )

    def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.tls_port)) == 0

    def open_client(self):
        client = IMAPClient(
            "localhost", self.tls_port, ssl_context=self.client_context, timeout=TIMEOUT_SECONDS
        )
        client.login(USERNAME, PASSWORD)
        return client

    def add_mails(self, *contents, received_at=None):
        with self.open_client() as client:
            for content in contents:
                client.append("INBOX", content, msg_time=received_at)

    def count_mails(self, folder_name, criteria="ALL"):
        with self.open_client() as client:
            client.select_folder(folder_name, readonly=True)
            return len(client.search(criteria))


@asynccontextmanager
async def start_dovecot(authority, certificate):
    """Dovecot refuses to serve mail as root, so root starts it as `nobody`."""
    is_root = os.geteuid() == 0
    owner = pwd.getpwnam("nobody") if is_root else pwd.getpwuid(os.geteuid())
    # Not pytest's tmp_path, which only its owner can enter and which is too long for Unix sockets.
    with tempfile.TemporaryDirectory(prefix="dovecot", dir="/tmp", ignore_cleanup_errors=True) as name:
        directory = Path(name)
        os.chown(directory, owner.pw_uid, owner.pw_gid)
        dovecot = Dovecot(authority)
        (directory / "passwords").write_text(f"{USERNAME}:{{PLAIN}}{PASSWORD}\n")
        certificate.private_key_and_cert_chain_pem.write_to_path(directory / "server.pem")
        (directory / "dovecot.conf").write_text(
            DOVECOT_CONFIGURATION.format(
                directory=directory,
                user=owner.pw_name,
                group=grp.getgrgid(owner.pw_gid).gr_name,
                tls_port=dovecot.tls_port,
                starttls_port=dovecot.starttls_port,
            )
        )
        for path in directory.iterdir():
            os.chown(path, owner.pw_uid, owner.pw_gid)
        identity = {"user": owner.pw_uid, "group": owner.pw_gid, "extra_groups": []} if is_root else {}
        process = await asyncio.create_subprocess_exec(
            DOVECOT_PATH, "-F", "-c", directory / "dovecot.conf", **identity
        )
        try:
            await wait_until(lambda: process.returncode is not None or dovecot.is_listening())
            assert process.returncode is None, "Dovecot exited; see the captured stderr"
            yield dovecot
        finally:
            if process.returncode is None:
                process.terminate()
            await process.wait()
            for reservation in dovecot.reservations:
                reservation.close()


class SmtpHandler:
    def __init__(self):
        self.port = None
        self.password = PASSWORD
        self.envelopes = []
        self.refused_recipients = set()
        # None makes the server take the mail and never answer.
        self.data_reply = "250 OK"

    def authenticate(self, _server, _session, _envelope, _mechanism, login):
        is_valid = (login.login.decode(), login.password.decode()) == (USERNAME, self.password)
        return AuthResult(success=is_valid, handled=False)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.refused_recipients:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_reply or await asyncio.Event().wait()


@asynccontextmanager
async def start_smtp_server(certificate, security="starttls"):
    handler = SmtpHandler()
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate.configure_cert(context)

    def create_protocol():
        return SMTP(
            handler,
            hostname="localhost",
            tls_context=context if security == "starttls" else None,
            auth_require_tls=security == "starttls",
            authenticator=handler.authenticate,
        )

    server = await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0, ssl=context if security == "tls" else None
    )
    handler.port = server.sockets[0].getsockname()[1]
    try:
        yield handler
    finally:
        server.close()
