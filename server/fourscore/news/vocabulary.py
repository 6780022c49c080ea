"""Word lists of the tagger."""

import re


def _split_list(text: str) -> frozenset[str]:
    """Split on white space. An underscore joins the words of a phrase."""
    return frozenset(word.replace("_", " ") for word in text.split())


LEGAL_SUFFIXES = _split_list(
    "inc incorporated corp corporation co company companies plc ltd limited llc lp nv sa ag com"
)

DESCRIPTIVE_WORDS = _split_list(
    """
    advanced aerospace air airlines athletica automation automotive bancorp bancshares beauty
    beverage brands brewing capital chemical communications communities connectivity cruise design
    diagnostics electric electronics energy enterprise enterprises entertainment equities estate
    financial foods freight gaming global grill group health healthcare holding holdings hotels
    indemnity industries information innovations interactive international investment jewelers
    laboratories lifesciences line lines management markets materials medical mexican motor networks
    partners petroleum pharmaceutical pharmaceuticals photonics platforms power properties property
    real realty research residential resorts resources sciences scientific semiconductor
    semiconductors services solutions stores system systems technologies technology therapeutics
    trust us usa wholesale works worldwide analytics associates
    """
)

COMMON_WORDS = _split_list(
    """
    ace act advance advanced affirm age air alaska alexandria align all alliance ally alpha american
    amp analog apartment ape app applied arch archer are ares arm art ask atlantic automatic
    automatic_data bad baker ball ban bank bar bath beam beat ben best big bill bio block bloom bond
    booking boom boot boston box bread bro brown bull burlington cadence cake california camden can
    capital car cardinal care carrier cars cash cat central charter chase chef china cincinnati
    citizens city clear cloud coherent coin cold columbia comfort community compass consolidated
    constellation consumers continental cool cooper core corn cost crane crown cube dash day deck
    delta diamond digital discover discovery dish doc dollar dominion dover dow drug duke east
    eastern eat echo edison edit edwards elastic electronic erie essential essex everest expand
    express extra eye fact fair fang fast federal fidelity fidelity_national first five fix flex
    flow fly for fortune fossil four fox franklin frontier fun fund gain gap gas gen general genuine
    global globe gold golf good graham green grow hartford has hawaiian help hill hit home hood hope
    host hot ice illinois info insight intercontinental international intuitive invitation iron jack
    jazz job jobs johnson joy key kids kim lake land law leg liberty life lincoln lite live loan
    love low lucid main man mar marathon martin match mat max medical met micro mid mind mobile
    mohawk monolithic monster mosaic move nasdaq national net new news next nice noble north
    northern norwegian nov now ocean oil old on one open pacific packaging park path pay peak peg
    penn people pinnacle pinnacle_west pioneer plan play plug plus pool popular post power premier
    prime principal pro progressive public public_service pure quest race range ready real realty
    regency regions reliance republic rest ride rise road rock rocket root ross royal run s&p safe
    save see service shell shop sign signature simon sky smart snap snow so solar solstice south
    southern southwest southwestern spot square star state steel step stem store strategy summit sun
    talk tap target team tech tell ten tenet texas the toast top total tower travel travelers trip
    true two union unit united unity universal urban usa u_s valley very victory vital wall war
    waste waters wave way well west western williams win wise wolf wood work world wow yes you yum
    zebra zoom
    """
)
"""Symbols and names that are also ordinary words, places or surnames. They need more evidence."""

ABBREVIATIONS = _split_list(
    """
    ADP ADR ADS AGI AI API APP AR ATM BLS BTC CAC CBO CDC CEO CES CFO CIA CMS COO COP CPI CRM CTO
    DEI DOC DOJ DOW ECB EDIT EPA EPS ESG ET ETF ETH EU EUR EV EVP FAA FBI FCC FCF FDA FED FTC FX FY
    GDP GPU HR ICE IMF IP IPO IRA IRS IT LIVE LNG MLB NATO NAV NBA NFL NYC NYSE OPEC PC PCE PEG PM
    PMI PPI PSA PT REIT ROE ROI SEC SPAC SVP TSA TV UAE UAW UK UN US USA USB USD VP WSJ WTI YTD
    """
)
"""Capitals that count as a symbol only after an exchange's name or a dollar sign."""

RESEARCH_FIRM_WORDS = _split_list(
    """
    bank barclays blackrock bmo bny bofa citi citigroup citizens deutsche evercore factset gartner
    goldman hsbc invesco j jefferies jp jpmorgan keybanc moody morgan morningstar msci oppenheimer
    piper raymond rbc s&p stifel td truist ubs wells
    """
)
"""First words of the firms that headlines cite for ratings, forecasts and conferences."""

BRAND_NAMES_BY_TICKER = {
    "AMD": ["AMD"],
    "AXP": ["Amex"],
    "BAC": ["BofA"],
    "BMY": ["Bristol Myers"],
    "BNY": ["BNY", "Bank of New York Mellon"],
    "BRK.B": ["Berkshire"],
    "C": ["Citi"],
    "DAL": ["Delta Air"],
    "DIS": ["Disney"],
    "ED": ["Con Edison"],
    "GE": ["General Electric"],
    "GM": ["GM"],
    "GOOG": ["Google"],
    "GOOGL": ["Google"],
    "GS": ["Goldman"],
    "GWW": ["Grainger"],
    "IBM": ["IBM"],
    "JNJ": ["J&J"],
    "JPM": ["JPMorgan", "JP Morgan", "J.P. Morgan"],
    "LLY": ["Eli Lilly", "Lilly"],
    "LMT": ["Lockheed"],
    "META": ["Facebook"],
    "NOC": ["Northrop"],
    "ON": ["Onsemi"],
    "PG": ["P&G"],
    "SCHW": ["Schwab"],
    "SJM": ["Smucker"],
    "SMCI": ["Super Micro"],
    "WBD": ["Warner Bros"],
    "XOM": ["Exxon", "Exxon Mobil", "ExxonMobil"],
}
"""Names in common use that do not follow from the listed name."""

UNRELATED_PHRASES = re.compile(
    r"\b(big apple|apple hospitality|amazon (rain ?forest|river|basin)|"
    r"oracle of omaha|(h-?1b|student|work|golden|tourist|travel) visa|"
    r"visa (rules?|fees?|ban|program|holders?|applicants?|curbs)|"
    r"hilton grand|marriott vacations|berkshire hills|coca-cola (consolidated|femsa|hbc)|"
    r"merck kgaa|goldman sachs bdc|blackstone (mortgage|secured)|meta-analysis|best buy for|"
    r"(the|a) best buy|baker hughes (rig|data|says|survey)|paris hilton|(dow|nasdaq)('s| stock)|"
    r"(harrison|doug|tom) ford|spdr s&p|state street spdr)\b|— baker hughes$",
    re.IGNORECASE,
)
"""Phrases that contain a company's name and mean something else."""
