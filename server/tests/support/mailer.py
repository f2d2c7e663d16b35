import re
from dataclasses import dataclass

from app.auth.mailer import MailUnavailableError


@dataclass
class SentMail:
    recipient: str
    subject: str
    body: str


class FakeMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_available = True

    async def send_mail(self, *, recipient, subject, body):
        if not self.is_available:
            raise MailUnavailableError
        self.sent_mails.append(SentMail(recipient, subject, body))

    def get_last_code(self):
        return re.search(r"\d{6}", self.sent_mails[-1].body)[0]
