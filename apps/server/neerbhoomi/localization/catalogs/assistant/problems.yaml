title:
  en: '{problem} in {crop}'
  hi: '{crop} की फसल में {problem}'
  ta: '{crop} பயிரில் {problem}'
any_problem:
  en: pests and diseases
  hi: कीट और रोग
  ta: பூச்சி நோய்
causes:
  en: For {subject}, first suspect {causes}.
  hi: '{subject} हो तो पहला शक {causes} का है।'
  ta: '{subject} என்றால் {causes} காரணமாக இருக்கலாம்.'
if_cause:
  en: 'If it is {cause}: {practice}'
  hi: '{cause} हो तो: {practice}'
  ta: '{cause} என்றால்: {practice}'
unconfirmed:
  en: Possible cause
  hi: संभावित कारण
  ta: சாத்தியமான காரணம்
conclusion:
  signs:
    en: Then it is probably {cause}.
    hi: तो संभावित कारण {cause} है।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}.
  weather:
    en: Then it is probably {cause}, which the recent weather at your field favours.
    hi: तो संभावित कारण {cause} है, और आपके खेत का हाल का मौसम भी इसे बढ़ाने वाला है।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}; உங்கள் வயலின் சமீபத்திய வானிலையும் அதற்குச் சாதகம்.
  image:
    en: Then it is probably {cause}, which also fits your field's satellite image.
    hi: तो संभावित कारण {cause} है, और खेत की सैटेलाइट तस्वीर भी इससे मेल खाती है।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}; வயலின் செயற்கைக்கோள் படமும் அதற்குப் பொருந்துகிறது.
  both:
    en: Then it is probably {cause}, which also fits your field's weather and satellite image.
    hi: तो संभावित कारण {cause} है, और खेत का मौसम और सैटेलाइट तस्वीर भी इससे मेल खाते हैं।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}; வயலின் வானிலையும் செயற்கைக்கோள் படமும் அதற்குப் பொருந்துகின்றன.
evidence:
  weather:
    en: The recent weather favours it.
    hi: हाल का मौसम इसे बढ़ाने वाला है।
    ta: சமீபத்திய வானிலை இதற்குச் சாதகமாக உள்ளது.
  ndvi_patches:
    en: The satellite shows weak patches.
    hi: सैटेलाइट में कमज़ोर हिस्से दिख रहे हैं।
    ta: செயற்கைக்கோள் படத்தில் பலவீனமான திட்டுகள் தெரிகின்றன.
  ndvi_decline:
    en: The satellite shows the crop losing greenness.
    hi: सैटेलाइट में हरियाली घटती दिख रही है।
    ta: செயற்கைக்கோள் படத்தில் பசுமை குறைகிறது.
  ndre_low:
    en: The satellite shows pale leaves.
    hi: सैटेलाइट में पत्तियाँ फीकी दिख रही हैं।
    ta: செயற்கைக்கோள் படத்தில் இலைகள் வெளிறித் தெரிகின்றன.
  ndwi_low:
    en: The satellite shows little water in the leaves.
    hi: सैटेलाइट में पत्तियों में पानी कम दिख रहा है।
    ta: செயற்கைக்கோள் படத்தில் இலைகளில் நீர் குறைவாகத் தெரிகிறது.
describe:
  en: What do you see on the {crop} plants?
  hi: '{crop} के पौधों पर आपको क्या दिख रहा है?'
  ta: '{crop} செடிகளில் என்ன தெரிகிறது?'
undiagnosed:
  en: I cannot tell what this is, so show a plant to your agriculture officer before you spray.
  hi: मैं इसकी पहचान नहीं कर पा रही, छिड़काव से पहले एक पौधा कृषि अधिकारी को दिखाएँ।
  ta: இது என்ன என்று என்னால் சொல்ல முடியவில்லை; மருந்து தெளிக்கும் முன் ஒரு செடியை வேளாண் அலுவலரிடம் காட்டுங்கள்.
no_product:
  en: I know no product for this crop, so ask the Kisan Call Centre on {phone} before you spray.
  hi: इस फसल के लिए दवा मुझे नहीं पता, छिड़काव से पहले किसान कॉल सेंटर {phone} पर पूछ लें।
  ta: இந்தப் பயிருக்கான மருந்து எனக்குத் தெரியாது; தெளிக்கும் முன் கிசான் அழைப்பு மையம் {phone} எண்ணில் கேளுங்கள்.
unknown_product:
  en: I have no checked dose of that product for {crop}, so use it only as its label says.
  hi: '{crop} के लिए इस दवा की जाँची हुई मात्रा मेरे पास नहीं है, इसे लेबल के अनुसार ही इस्तेमाल करें।'
  ta: '{crop} பயிருக்கு அந்த மருந்தின் சரிபார்த்த அளவு என்னிடம் இல்லை; லேபிளில் உள்ளபடி மட்டும் பயன்படுத்துங்கள்.'
if_needed:
  en: If it spreads, {remedy}
  hi: समस्या बढ़े तो {remedy}
  ta: பாதிப்பு அதிகமானால் {remedy}
name_pest:
  en: Tell me the pest or what you see, and I will suggest another way.
  hi: कीट का नाम या लक्षण बताइए, मैं दूसरा उपाय बताऊँगी।
  ta: பூச்சியின் பெயரையோ அறிகுறியையோ சொல்லுங்கள், வேறு வழி சொல்கிறேன்.
unknown_name:
  en: I do not know a pest or disease by that name.
  hi: इस नाम का कीट या रोग मैं नहीं पहचानती।
  ta: அந்தப் பெயரில் பூச்சியோ நோயோ எனக்குத் தெரியாது.
