title:
  en: '{crop} price'
  hi: '{crop} का भाव'
  ta: '{crop} விலை'
unit:
  en: Rupees a quintal
  hi: रुपये प्रति क्विंटल
  ta: குவிண்டாலுக்கு ரூபாய்
named_market:
  en: at {market}
  hi: '{market} मंडी में'
  ta: '{market} சந்தையில்'
distant_market:
  en: at {market}, {distance} from your field,
  hi: खेत से {distance} दूर {market} मंडी में
  ta: வயலிலிருந்து {distance} தொலைவில் உள்ள {market} சந்தையில்
no_market:
  en: I have no {crop} price from {market}.
  hi: '{market} का {crop} का भाव मेरे पास नहीं है।'
  ta: '{market} சந்தையின் {crop} விலை என்னிடம் இல்லை.'
unknown_good:
  en: I have no price for “{word}”, only mandi prices of crops.
  hi: “{word}” का भाव मेरे पास नहीं है, सिर्फ़ फसलों के मंडी भाव हैं।
  ta: “{word}” விலை என்னிடம் இல்லை; பயிர்களின் சந்தை விலை மட்டுமே உள்ளது.
no_outlook:
  en: I cannot say where the price will go.
  hi: आगे भाव क्या होगा, यह मैं नहीं बता सकती।
  ta: விலை இனி எப்படிப் போகும் என்று என்னால் சொல்ல முடியாது.
current:
  en: '{produce} sold {market} for {price} a quintal on {date}.'
  hi: '{market} {date} को {produce} का भाव {price} प्रति क्विंटल था।'
  ta: '{market} {date} அன்று {produce} விலை குவிண்டாலுக்கு {price}.'
old:
  en: 'I have only an old price: {produce} sold {market} for {price} a quintal on {date}.'
  hi: 'मेरे पास पुराना भाव ही है: {market} {date} को {produce} का भाव {price} प्रति क्विंटल था।'
  ta: 'என்னிடம் பழைய விலை மட்டுமே உள்ளது: {market} {date} அன்று {produce} விலை குவிண்டாலுக்கு {price}.'
old_label:
  en: old price
  hi: पुराना भाव
  ta: பழைய விலை
trend:
  up:
    en: That is {change} more than on {date}.
    hi: यह {date} से {change} ज़्यादा है।
    ta: இது {date} விலையை விட {change} அதிகம்.
  down:
    en: That is {change} less than on {date}.
    hi: यह {date} से {change} कम है।
    ta: இது {date} விலையை விட {change} குறைவு.
  steady:
    en: That is about the same as on {date}.
    hi: यह {date} के भाव के लगभग बराबर है।
    ta: இது {date} விலைக்குக் கிட்டத்தட்ட சமம்.
none:
  en: I have no mandi prices for {crop} near you.
  hi: आपके आसपास {crop} का मंडी भाव मेरे पास नहीं है।
  ta: உங்கள் பகுதியின் {crop} சந்தை விலை என்னிடம் இல்லை.
unknown:
  en: I have neither a mandi price nor a support price for {crop}.
  hi: मेरे पास {crop} का न मंडी भाव है, न समर्थन मूल्य।
  ta: '{crop} சந்தை விலையோ ஆதரவு விலையோ என்னிடம் இல்லை.'
no_support:
  en: I know of no support price for {crop}.
  hi: '{crop} का कोई समर्थन मूल्य मेरी जानकारी में नहीं है।'
  ta: '{crop} பயிருக்கு ஆதரவு விலை இருப்பதாக எனக்குத் தெரியவில்லை.'
support_price:
  en: The minimum support price of {crop}{grade} for {season} is {price} a quintal.
  hi: '{season} के लिए {crop}{grade} का न्यूनतम समर्थन मूल्य {price} प्रति क्विंटल है।'
  ta: '{season}: {crop}{grade} குறைந்தபட்ச ஆதரவு விலை குவிண்டாலுக்கு {price}.'
cane_price:
  en: The fair and remunerative price of {crop}{grade} for {season} is {price} a quintal.
  hi: '{season} के लिए {crop} का{grade} उचित और लाभकारी मूल्य {price} प्रति क्विंटल है।'
  ta: '{season}: {crop}{grade} நியாயமான ஆதாய விலை குவிண்டாலுக்கு {price}.'
season:
  kharif:
    en: the kharif marketing season {year}
    hi: खरीफ विपणन सीज़न {year}
    ta: காரீஃப் சந்தைப் பருவம் {year}
  rabi:
    en: the rabi marketing season {year}
    hi: रबी विपणन सीज़न {year}
    ta: ராபி சந்தைப் பருவம் {year}
  sugar:
    en: the sugar season {year}
    hi: चीनी सीज़न {year}
    ta: சர்க்கரைப் பருவம் {year}
  copra:
    en: the {year} season
    hi: सीज़न {year}
    ta: '{year} பருவம்'
form:
  usual:
    en: '{crop}'
    hi: '{crop}'
    ta: '{crop}'
  green:
    en: '{crop} (fresh, green)'
    hi: '{crop} (हरा माल)'
    ta: '{crop} (பச்சை)'
  dry:
    en: '{crop} (dried)'
    hi: '{crop} (सूखा माल)'
    ta: '{crop} (காய்ந்தது)'
  shelled:
    en: shelled {crop}
    hi: '{crop} दाना'
    ta: '{crop} பருப்பு'
  basmati:
    en: basmati paddy
    hi: बासमती धान
    ta: பாஸ்மதி நெல்
  kabuli:
    en: kabuli chickpea
    hi: काबुली चना
    ta: காபூலி கொண்டைக்கடலை
  copra:
    en: copra
    hi: खोपरा
    ta: கொப்பரை
  lemon:
    en: lemon
    hi: नींबू
    ta: எலுமிச்சை
  orange:
    en: orange
    hi: संतरा
    ta: ஆரஞ்சு
  sweet_lime:
    en: sweet lime
    hi: मौसंबी
    ta: சாத்துக்குடி
  kinnow:
    en: kinnow
    hi: किन्नू
    ta: கின்னோ
per_kilo:
  en: That is about {price} a kilogram.
  hi: यानी करीब {price} किलो।
  ta: அதாவது கிலோ சுமார் {price}.
