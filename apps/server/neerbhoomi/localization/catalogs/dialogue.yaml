greeting:
  en: "Hello! What would you like to know about your farm?"
  hi: "नमस्ते! अपनी खेती के बारे में क्या जानना चाहेंगे?"
  ta: "வணக்கம்! உங்கள் விவசாயம் பற்றி என்ன தெரிய வேண்டும்?"
disclaimer:
  en: "This is advice only, so check your field before you act."
  hi: "यह केवल सलाह है, कोई भी कदम उठाने से पहले खेत देख लें।"
  ta: "இது ஆலோசனை மட்டுமே, செய்வதற்கு முன் வயலைப் பார்த்துக்கொள்ளுங்கள்."
