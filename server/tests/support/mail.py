import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.provisioning import find_free_port


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    def handle_message(self, message):
        self.messages.append(message)

    def get_latest_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_payload()).group()


@contextmanager
def run_smtp_server():
    controller = Controller(
        Inbox(), hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost"
    )
    controller.start()
    yield controller
    controller.stop()
