"""Converts an HTML body to the text that a reader sees, its links and its schema.org markup."""

import re
from dataclasses import dataclass
from itertools import islice

from selectolax.lexbor import LexborHTMLParser, LexborNode

from newel.mailbox.parsing.plain_text import MAX_LINK_COUNT
from newel.mailbox.parsing.schema_org import read_markup

# Tree construction is quadratic in nesting depth; real order mail has under 5,000 tags.
MAX_TAG_COUNT = 12_000

# An HTML parser reopens each unclosed formatting element in every later block, which can
# multiply the node count. They carry no text, so they become spans.
FORMATTING_TAG = re.compile(
    r"<(/?)(?:b|big|code|em|font|i|nobr|small|strong|tt|u)(?=[\s/>])", re.IGNORECASE
)
STRIKE_TAG = re.compile(r"<(/?)(?:s|strike)(?=[\s/>])", re.IGNORECASE)
# Struck-out text is a superseded price or date.
HIDDEN_STYLE = re.compile(r"display\s*:\s*none|line-through", re.IGNORECASE)
HIDDEN_TAGS = frozenset({"del", "head", "script", "style", "template", "title"})
CELL_TAGS = frozenset({"td", "th"})
BLOCK_TAGS = frozenset(
    {"address", "article", "blockquote", "br", "center", "dd", "div", "dt", "footer", "header"}
    | {"h1", "h2", "h3", "h4", "h5", "h6", "hr", "li", "p", "pre", "section", "table", "tr"}
)
WHITESPACE = re.compile(r"\s+")


@dataclass(frozen=True)
class HtmlContent:
    text: str
    links: tuple[str, ...]
    markup: tuple[object, ...]


def convert_html(html: str) -> HtmlContent:
    first_excess_tag = next(islice(re.finditer("<", html), MAX_TAG_COUNT, None), None)
    html = html[: first_excess_tag.start()] if first_excess_tag else html
    tree = LexborHTMLParser(STRIKE_TAG.sub(r"<\1del", FORMATTING_TAG.sub(r"<\1span", html)))
    anchors = tree.css("a[href]")[:MAX_LINK_COUNT]
    return HtmlContent(
        text=_render_text(tree.body) if tree.body else "",
        links=tuple(anchor.attributes.get("href") or "" for anchor in anchors),
        markup=read_markup(tree),
    )


def _render_text(root: LexborNode) -> str:
    """Renders blocks as lines and cells as tab-separated columns, without recursion."""
    chunks: list[str] = []
    stack: list[LexborNode | str] = [root]
    while stack:
        entry = stack.pop()
        if isinstance(entry, str):
            chunks.append(entry)
        elif entry.is_text_node:
            text = entry.text_content or ""
            is_preformatted = entry.parent is not None and entry.parent.tag == "pre"
            chunks.append(text if is_preformatted else WHITESPACE.sub(" ", text))
        elif entry.is_element_node and not _is_hidden(entry):
            separator = _get_separator(entry)
            children = list(entry.iter(include_text=True))
            stack.extend([separator, *reversed(children), separator])
    return "".join(chunks)


def _is_hidden(node: LexborNode) -> bool:
    return node.tag in HIDDEN_TAGS or bool(HIDDEN_STYLE.search(node.attributes.get("style") or ""))


def _get_separator(node: LexborNode) -> str:
    if node.tag in CELL_TAGS:
        return "\t"
    if node.tag not in BLOCK_TAGS:
        return ""
    # A cell's only paragraph stays on its row, so that the columns still line up.
    parent = node.parent
    is_cell_paragraph = node.tag == "p" and parent is not None and parent.tag in CELL_TAGS
    if is_cell_paragraph and parent and len(list(islice(parent.iter(), 2))) == 1:
        return ""
    return "\n"
