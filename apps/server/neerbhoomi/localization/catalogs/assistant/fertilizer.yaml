title:
  en: Fertilizer for {crop}
  hi: '{crop} के लिए खाद'
  ta: '{crop} பயிருக்கு உரம்'
product:
  urea:
    en: urea
    hi: यूरिया
    ta: யூரியா
  dap:
    en: DAP
    hi: डीएपी
    ta: டிஏபி
  potash:
    en: potash
    hi: पोटाश
    ta: பொட்டாஷ்
weight:
  en: '{weight} of {product}'
  hi: '{product} {weight}'
  ta: '{product} {weight}'
weight_and_bags:
  en: '{weight} of {product} ({bags})'
  hi: '{product} {weight} ({bags})'
  ta: '{product} {weight} ({bags})'
per_plant:
  en: '{products}, which for each plant is {each}'
  hi: '{products}, यानी हर पौधे को {each}'
  ta: '{products}, அதாவது ஒரு செடிக்கு {each}'
nothing:
  en: nothing more
  hi: कुछ और नहीं
  ta: கூடுதலாக எதுவும் இல்லை
due_now:
  en: 'For {area} of {crop} at {field}, the dose at {timing} is due now: {products}, unless you have already given it.'
  hi: '{field}: {area} {crop} के लिए खाद का समय अभी है, अवस्था {timing}: {products}, अगर पहले न दे चुके हों।'
  ta: '{field}: {area} {crop} பயிருக்கு இப்போது, {timing} நிலையில், ஏற்கெனவே இடாவிட்டால் இட வேண்டிய உரம்: {products}.'
due_later:
  en: 'For {area} of {crop} at {field}, the next dose is due {day}: {products}.'
  hi: '{field}: {area} {crop} के लिए अगली खाद {day} देनी है: {products}।'
  ta: '{field}: {area} {crop} பயிருக்கு அடுத்த உரம் {day} இட வேண்டும்: {products}.'
finished:
  en: The {crop} at {field} is past its last dose, at {timing}, so it needs no more now.
  hi: '{field}: {crop} की आखिरी खाद का समय, {timing}, निकल चुका है, इसलिए अब और खाद नहीं चाहिए।'
  ta: '{field}: {crop} பயிரின் கடைசி உர நேரம், {timing}, கடந்துவிட்டது; இப்போது மேலும் உரம் வேண்டாம்.'
at_stage:
  en: For {area} of {crop}, give {products} at {timing}.
  hi: '{area} {crop} के लिए, अवस्था {timing}: {products}।'
  ta: '{area} {crop} பயிருக்கு {timing} நிலையில்: {products}.'
first:
  en: Of that, give {products} at {timing}.
  hi: 'इसमें से {timing} की खाद: {products}।'
  ta: 'அதில் {timing} உரம்: {products}.'
total:
  en:
    one: For {area} of {crop}, give {products}, all in the first dose.
    other: In all, {area} of {crop} takes {products}, split into {count} doses.
  hi:
    one: '{area} {crop} के लिए पूरी खाद शुरू में एक बार में दें: {products}।'
    other: '{area} {crop} के लिए कुल खाद, {count} बार में बाँटकर: {products}।'
  ta:
    one: '{area} {crop} பயிருக்கு முழு உரமும் அடியுரமாக: {products}.'
    other: '{area} {crop} பயிருக்கு மொத்த உரம், {count} முறையாகப் பிரித்து: {products}.'
hold:
  en: Spread no fertilizer until the {rain} of rain expected {day} has passed.
  hi: '{day} {rain} बारिश का अनुमान है, उसके निकलने तक खाद न डालें।'
  ta: '{day} {rain} மழை எதிர்பார்க்கப்படுகிறது, அது முடியும் வரை உரம் இட வேண்டாம்.'
basis:
  en: This is the general recommendation with DAP's nitrogen counted, and a soil test overrides it.
  hi: यह सामान्य सिफ़ारिश है जिसमें डीएपी की नाइट्रोजन गिनी गई है; मिट्टी की जाँच हो तो उसे मानें।
  ta: இது டிஏபியின் தழைச்சத்தையும் கணக்கிட்ட பொதுப் பரிந்துரை; மண் பரிசோதனை முடிவு இருந்தால் அதைப் பின்பற்றுங்கள்.
