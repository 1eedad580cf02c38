"""The phrases that state each order status."""

import re

from newel.mailbox.parsing.patterns import compile_alternatives
from newel.mailbox.parsing.types import OrderStatus

GOODS = r"(?:orders?|items?|packages?|parcels?|shipments?|purchase|delivery|freight|products?)"
ADVERB = r"(?:(?:just|now|already|successfully|safely|partially|unfortunately|\w+ly) )?"
# "has been", "was just", "'ve now been"
PERFECT_PASSIVE = rf"(?:(?:\bhas|\bhave|'s|'ve) {ADVERB}been|\bwas|\bwere) {ADVERB}"
WE_HAVE = rf"\bwe(?:'ve| have)? {ADVERB}"
# An order number between a noun and its verb: "Order #123 shipped".
REFERENCE = r"(?: (?:no\.? |number )?\(?#? ?[\w-]*\d[\w-]*\)?)?:?(?: -)?"
STATUS_LABEL = r"\bstatus(?: is now| changed to| updated to)?:? "
ARRIVAL_DATE = (
    r"(?:delivery|arrival|ship(?:ping)?|completion|pick-?up) "
    r"(?:date|estimate|window|day|week|time ?frame)"
)
INABILITY = r"(?:unable to|(?:not|\w+n't)(?: be)? able to|can't|cannot|could not|couldn't)"
# After an inability, these words make it temporary.
DEFERRAL = (
    r"\b(?:until|before|by|on|yet|in time|as (?:planned|scheduled)|today|this week|together)\b"
)

# In order of precedence within one sentence.
STATEMENTS: dict[OrderStatus, re.Pattern[str]] = {
    OrderStatus.CANCELLED: compile_alternatives(
        rf"(?:{PERFECT_PASSIVE}|\b(?:is|are) {ADVERB})cancell?ed",
        rf"{WE_HAVE}(?:had to cancel|cancell?ed|must cancel|need to cancel)",
        r"\b(?:we(?:'re| are) cancell?ing|had to (?:be cancell?ed|cancel)|you(?:'ve)? cancell?ed)",
        rf"\b{GOODS}(?:\(s\))?{REFERENCE} {ADVERB}cancell?ed",
        r"(?<!or )(?<!otherwise )\b(?:your|this|the) (?:order|item) "
        r"(?:will be|is being) cancell?ed",
        r"\bcancell?ed (?:this|your|the) (?:\S+ )?(?:order|item)",
        rf"^cancell?ed(?::| -| {GOODS})|{STATUS_LABEL}cancell?ed",
        r"\bcancell?ation (?:confirm\w+|notice|notification|of (?:your )?(?:order|item))",
        r"\bcancell?ation (?:request )?(?:is|was|has been) "
        r"(?:complete|processed|confirmed|approved)",
        rf"\b(?:order|item){REFERENCE} cancell?ation(?! (?:polic|request|fee))",
        rf"\b{INABILITY} (?:be )?(?:fulfill?(?:ed)?|supply|supplied)\b(?!.*{DEFERRAL})",
        rf"\b(?:will not|won't) be (?:sent|shipped|shipping|d[ei]spatched)\b(?!.*{DEFERRAL})",
        rf"{PERFECT_PASSIVE}(?:voided|removed from your order)|\b(?:order|item) voided",
        rf"{WE_HAVE}(?:voided|removed (?:\S+ ){{1,5}}from your order)",
    ),
    OrderStatus.DELAYED: compile_alternatives(
        rf"(?:{PERFECT_PASSIVE}|(?:\bis|\bare|'s|\bwill be) {ADVERB}(?:being )?)"
        r"(?:delayed|postponed|rescheduled|pushed (?:back|out)|held up|(?:on )?back-? ?order"
        r"(?:ed)?)",
        rf"\b{GOODS}{REFERENCE} (?:delay(?:ed)?|rescheduled|postponed|back-?ordered|exception)\b",
        rf"^(?:delay(?:ed)?|back-?order(?:ed)?)(?::| -| on| in)|{STATUS_LABEL}"
        r"(?:delay|exception|back)",
        r"\b(?:delay|back-? ?order) (?:notice|notification|alert|update)\b",
        r"\b(?:shipping|production|weather|transit|manufacturing) delay\b",
        r"\b(?:a|an|the|this) (?:\w+ ){0,2}delay (?:in|with|on|to|of|affecting) (?:\w+ )?your\b",
        r"\b(?:there(?:'s| is| has been|'s been)|experienc\w+|encountered|caused) an? "
        r"(?:\w+ )?delay",
        r"\b(?:sorry|apologi[sz]e) (?:for|about) (?:the|this) (?:\w+ )?delay",
        r"\brunning (?:a (?:little|bit) |\w+ \w+ )?(?:late|behind)|\bbehind schedule",
        r"\b(?:later|longer) than (?:we )?(?:originally |first )?(?:expected|planned|anticipated"
        r"|estimated|promised|scheduled|quoted|hoped)|\barriv(?:e|ing) late\b",
        rf"{WE_HAVE}(?:(?:had|need|have) to )?(?:reschedule|postpone|push(?:ed)? back)",
        r"\bpush(?:es|ed|ing) (?:\w+ ){0,3}(?:back|out)\b",
        r"\b(?:damaged|lost|stuck) in (?:transit|shipping)",
        r"\b(?:won't|will not|can't|cannot) (?:be able to )?(?:make|meet) (?:the|your|our)\b",
        r"\b(?:due to|because of) an? (?:\w+ ){0,2}delay\b|\bsorry (?:for|about) the wait\b",
        r"\b(?:need|needs|taking) (?:a (?:little|bit) )?(?:more time|longer)\b|\bon hold\b",
        r"\b(?:unavailable|out of stock|not (?:be )?available) until\b|\bis being held\b",
        r"\b(?:has|have) (?:delayed|slipped|pushed)\b|\bexperiencing delays (?:with|on) your\b",
        r"\b(?:won't|will not|no longer) (?:be )?(?:arriv|ship|ready|delivered)\w* "
        r"(?:on|by|as|until|in time)",
        rf"\b(?:{INABILITY}|tried to|attempted to) (?:be )?"
        r"(?:deliver(?! to (?:a )?p\.?o)|complete (?:your |the )?deliver)",
        r"\b(?:we're|we are|factory is|supplier is) (?:\w+ ){0,3}behind\b|\bhit a snag\b",
        r"\b(?:arrived|came in|was|were) (?:damaged|broken|cracked) (?:at|in|from) (?:our|the)\b",
        r"\b(?:address (?:correction|information) (?:is )?(?:needed|required)|undeliverable)\b",
        rf"(?:{PERFECT_PASSIVE}|\bis being )(?:misrouted|missorted|returned to (?:the )?sender)",
        r"\b(?:held|stuck) (?:at|in|by) customs|\bclearance delay|\bnotice (?:card )?left\b",
        r"\bappointment (?:was )?missed|\bmissed (?:delivery )?appointment",
        r"\bdelivery (?:was )?attempt(?:ed)?\b|\b(?:attempted|missed|failed) delivery"
        r"|\bwe missed you",
    ),
    OrderStatus.DELIVERED: compile_alternatives(
        rf"{PERFECT_PASSIVE}(?:delivered|signed for|dropped off|left (?:at|in|on|with) "
        r"(?:your|the|a))",
        rf"{WE_HAVE}(?:delivered|dropped off)|\b(?:has|have) {ADVERB}delivered (?:your|the|a)\b",
        r"\b(?:driver|courier|team|crew) (?:delivered|dropped off|left) your\b",
        rf"\b{GOODS}{REFERENCE} (?:is )?{ADVERB}delivered"
        r"(?! (?:by|between|in|within|free|fast|right|straight))",
        rf"^delivered(?::| -|!| on\b| at\b| today)|{STATUS_LABEL}delivered",
        rf"\b(?:your|the) (?:\S+ ){{0,5}}(?:has|have) {ADVERB}arrived",
        rf"\byour (?:\S+ ){{0,2}}{GOODS} arrived\b|^arrived:|^just delivered\b",
        r"\bmarked (?:\S+ ){0,3}as delivered\b",
        r"\byour (?:\S+ ){1,4}(?:is|are) here(?=[.!]|$)",
        rf"{WE_HAVE}left (?:your|the) (?:\S+ )?{GOODS} (?:at|in|on|with|by)\b",
        rf"{WE_HAVE}completed (?:your|the) delivery|\byour delivery was (?:made|successful)",
        r"\b(?:delivery|(?:^|order |store |your )pick-?up) "
        r"(?:is |was |has been )?(?:now )?complete",
        r"\bproof of delivery "
        r"(?:for|is attached)",
        r"\bthank(?:s| you) for (?:picking up|collecting)|\byou(?:'ve| have)? "
        r"(?:picked up|collected)",
    ),
    OrderStatus.SHIPPED: compile_alternatives(
        rf"(?:\bhas|\bhave|'s|'ve|\bwas|\bwere|\bjust|\bwe) {ADVERB}(?:been )?"
        r"(?:shipped|d[ei]spatched)",
        r"\byour (?:\S+ ){1,3}(?<!be )(?<!is )(?<!are )(?<!ing )shipped\b",
        rf"\b{GOODS}{REFERENCE} (?:is )?{ADVERB}(?:shipped|d[ei]spatched)\b"
        r"(?! (?:from|by|to|separ))",
        rf"^(?:shipped|d[ei]spatched)(?::| -|!)|{STATUS_LABEL}(?:shipped|d[ei]spatched)",
        r"\bon (?:its|it's|the|their|our) way\b|\bin transit\b|\ben route\b|\bstops away\b"
        r"|\bout for delivery\b",
        r"\b(?:ship(?:ping|ment)?|d[ei]spatch) confirmation\b(?! e-?mail)",
        r"\b(?:has|have|just) left (?:our|the) |\b(?:is|are) head(?:ed|ing) (?:your way|to you)",
        rf"{PERFECT_PASSIVE}(?:picked up|collected|tendered|handed (?:over|off|to)|loaded"
        r"|sent out|passed to)",
        r"\b(?:is|are|'s|now) (?:ready|available|waiting) (?:for|to) (?:be )?(?:pick|collect)",
        r"^(?:ready|available) (?:for|to) (?:pick|collect)",
        r"\b(?:package|parcel) to (?:pick up|collect)",
        r"\b(?:is|are|'s) waiting (?:for you )?(?:at|in)\b",
        r"\b(?:is|are|'s) (?:now )?on (?:the (?:move|road|truck|van)|our (?:truck|van))\b",
        rf"{WE_HAVE}(?:sent|posted|handed|picked up) (?:out |over )?your (?:\S+ )?{GOODS}\b",
        rf"\b{GOODS}{REFERENCE} (?:has|have) been (?:sent|posted)\b(?! to (?:the|our))",
        r"\b(?:arriv(?:es|ing)|coming|delivered|delivery is|scheduled for delivery) "
        r"(?:today|tomorrow)",
    ),
    OrderStatus.ORDERED: compile_alternatives(
        rf"\b(?:order|purchase){REFERENCE} "
        r"(?:confirm(?:ation|ed)|acknowledge?ment|received|placed)",
        rf"\b(?:order|purchase)\b.{{0,40}}(?:{PERFECT_PASSIVE}|\bis {ADVERB})"
        r"(?:received|placed|confirmed|accepted|submitted|in production|being "
        r"(?:processed|prepared|packed))",
        rf"{WE_HAVE}(?:received|got|have) your (?:\S+ ){{0,3}}order(?! cancel)|^ordered:",
        r"\b(?:is|are|released (?:\S+ ){0,3}to|(?:gone|went|moved) into) "
        r"(?:now )?(?:in )?production",
        r"\b(?:confirmation of|confirming|processing|preparing|working on) your (?:\S+ ){0,3}order",
    ),
}

# Weaker evidence, used only when no statement is found.
HINTS: dict[OrderStatus, re.Pattern[str]] = {
    OrderStatus.CANCELLED: compile_alternatives(r"^cancell?ed\W*$"),
    OrderStatus.DELAYED: compile_alternatives(
        r"\b(?:new|revised|updated) (?:estimate|expected|arrival|lead time)|\bnow anticipate",
        r"\b(?:date|delivery|arrival|eta) is now (?!confirmed|scheduled|booked|complete)",
        r"\b(?:earliest|soonest) (?:I|we) can\b|\blonger lead time\b",
        r"\b(?:previous|original)(?:ly)? "
        r"(?:estimate|expected|scheduled|promised|eta|delivery|date)",
        rf"\b(?:new|revised|updated|changed?(?: to| in)?(?: your)?) (?:\w+ ){{0,2}}{ARRIVAL_DATE}",
        rf"\b{ARRIVAL_DATE}.{{0,60}} (?:changed|moved|been (?:updated|revised))|\b"
        r"(?:new|revised) eta\b",
        r"^delayed\W*$|\bnow (?:arriv|expect|estimat|due\b|scheduled|be delivered|ship\b)",
        r"\b(?:is|are) (?:\w+ )?out of stock\b|\bre-?booked\b",
    ),
    OrderStatus.DELIVERED: compile_alternatives(r"^delivered\W*$|^signed (?:for )?by\b"),
    OrderStatus.SHIPPED: compile_alternatives(
        r"^(?:shipped|d[ei]spatched)\W*$|\b(?:is|are|'s) almost (?:there|here)\b",
        r"\b(?:ship(?:ping|ment)?|d[ei]spatch) (?:notification|notice)\b(?! e-?mail)",
        r"\b(?:reached|is at|arrived at) (?:\S+ ){1,4}(?:hub|terminal|depot|facility|partner)\b",
        r"\b(?:forget|remember|time|come) (?:to |and )?(?:pick up|collect) your\b",
        r"\b(?:will|'ll) be (?:with you|there) (?:today|tomorrow)|\byou(?:'re| are) next\b",
    ),
    OrderStatus.ORDERED: compile_alternatives(
        r"\bthank(?:s| you)(?: \w+ \w+)?,? for "
        r"(?:your (?:\S+ ){0,3}(?:order|purchase)|ordering|shopping)",
        r"\b(?:your|sales) (?:\S+ ){0,3}receipt\b|\border (?:summary|details|total)\b",
        r"\b(?:will|about to|preparing to|expected to|scheduled to) (?:ship|be shipped)\b",
        r"\bdelivery (?:\w+ )?(?:is |has been )?(?:scheduled|confirmed|booked)",
    ),
}
