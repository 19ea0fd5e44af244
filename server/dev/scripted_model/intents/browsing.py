"""Requests about web pages, and the prompts of monitors and browse jobs."""

import json
import re

from dev.model_server import ScriptedCall, ScriptedReply, call_tool
from dev.sample_shop import DEVELOPMENT_SHOP
from dev.scripted_model.conversation import Conversation, Intent

SITE = r"(?P<site>https?://[^\s,]+|sample shop|(?<![\w@.-])[\w.-]+\.(?:com|org|net|test)\b[^\s,]*)"
WATCH_VERB = r"^(?:watch|monitor|track|keep an eye on|(?:tell me|let me know) (?:when|if))\b"
REMOVED_LINE_PATTERN = re.compile(r"^-\S.*", re.MULTILINE)
QUOTED_LINE_COUNT = 6


def _get_url(match: re.Match[str]) -> str:
    return DEVELOPMENT_SHOP.url if match["site"].lower() == "sample shop" else match["site"].rstrip(".?")


def monitor_page(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("I'm watching that page and will tell you here.")
    condition = re.search(r"\b(?:when|if) (.+)", conversation.text)
    condition_text = condition[1].capitalize() if condition else "The price changes"
    return call_tool("monitor_page", url=_get_url(match), condition=condition_text, interval_minutes=15)


def request_page_link(_match: re.Match[str], _conversation: Conversation) -> ScriptedReply:
    return ScriptedReply(
        "Which page? Include its link, or try "
        '"Watch the sample shop and tell me when the price drops below 35".'
    )


def list_monitors(_match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return call_tool("list_monitors")
    lines = [f"- {monitor['condition']}" for monitor in conversation.tool_results[0]["items"]]
    return ScriptedReply("\n".join(lines) or "I'm not watching any page.")


def stop_monitors(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if len(conversation.tool_results) > 1:
        return ScriptedReply("I've stopped watching.")
    monitors = conversation.tool_results[0]["items"] if conversation.tool_results else []
    calls = [ScriptedCall("stop_monitor", {"monitor_id": monitor["id"]}) for monitor in monitors]
    return ScriptedReply(tool_calls=calls) if calls else list_monitors(match, conversation)


def read_page(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if not conversation.tool_results:
        return call_tool("read_page", url=_get_url(match))
    lines = conversation.tool_results[0]["text"].splitlines()[:QUOTED_LINE_COUNT]
    return ScriptedReply("\n\n".join(["The page says:", *lines]))


def browse_site(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    if conversation.tool_results:
        return ScriptedReply("I'm on it. I'll ask you before anything is sent.")
    return call_tool("browse_site", url=_get_url(match), goal=conversation.text)


def evaluate_price(match: re.Match[str], _conversation: Conversation) -> ScriptedReply:
    current_text = REMOVED_LINE_PATTERN.sub("", match["page"])
    price = re.search(r"[$€£](\d+(?:\.\d+)?)", current_text)
    if price is None:
        return ScriptedReply(json.dumps({"value": None, "condition_met": False}))
    limit = re.search(r"\d+(?:\.\d+)?", match["condition"])
    is_met = float(price[1]) < float(limit[0]) if limit else match["previous"] not in ("unknown", price[0])
    verdict = {"value": price[0], "condition_met": is_met, "summary": f"The price is now {price[0]}."}
    return ScriptedReply(json.dumps(verdict))


def operate_browser(match: re.Match[str], conversation: Conversation) -> ScriptedReply:
    """Order in the sample shop. On any other page, report the heading."""
    page = str(conversation.tool_results[-1]) if conversation.tool_results else conversation.text
    refs = dict(re.findall(r'- \w+ "(.+)".*\[ref=(\w+)\]', page))
    if "Not sent" in page:
        return ScriptedReply("All right, I didn't place the order.")
    if "Order this kettle" in refs and re.search("order|buy", match["goal"], re.IGNORECASE):
        return call_tool("click", ref=refs["Order this kettle"])
    if "Place order" in refs:
        name = re.search(r"\bfor ([A-Z]\w+(?: [A-Z]\w+)?)", match["goal"])
        if name is None:
            return ScriptedReply("The order form needs a name. Who is it for?")
        colour = "Red" if re.search(r"\bred\b", match["goal"], re.IGNORECASE) else "Green"
        return ScriptedReply(
            tool_calls=[
                ScriptedCall("type", {"ref": refs["Name"], "text": name[1]}),
                ScriptedCall("select", {"ref": refs["Colour"], "option": colour}),
                ScriptedCall("click", {"ref": refs["Place order"]}),
            ]
        )
    heading = re.search(r'- heading "(.+)"', page)
    return ScriptedReply(f"The page says: **{heading[1]}**." if heading else "Here is the page.")


BROWSING_INTENTS = [
    # These two prompts quote pages and goals, which other patterns would match, so they come first.
    Intent(
        "",
        r"^Monitored condition: (?P<condition>[^\n]*).*?Previous value: (?P<previous>[^\n]*)"
        r"(?P<page>.*)",
        evaluate_price,
    ),
    Intent("", r"^Browsing goal: (?P<goal>[^\n]*)", operate_browser),
    Intent(
        "Watch the sample shop and tell me when the price drops below 35",
        rf"{WATCH_VERB}.*?{SITE}",
        monitor_page,
    ),
    Intent("", rf"{WATCH_VERB}.*\b(?:price|page|site)\b", request_page_link),
    Intent("What are you watching?", r"^what are you (?:watching|monitoring)|my monitors", list_monitors),
    Intent("Stop watching", r"^stop (?:watching|monitoring)", stop_monitors),
    Intent(
        "Order a red kettle from the sample shop for Sam Lee",
        rf"^(?:order|buy|browse|fill|take a screenshot)\b.*?{SITE}",
        browse_site,
    ),
    Intent("Read the sample shop", rf"^(?:read|open|summari[sz]e|what is on)\b.*?{SITE}", read_page),
]
